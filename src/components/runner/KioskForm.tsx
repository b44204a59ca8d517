import CirclePause from 'lucide-react-native/icons/circle-pause';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPro } from '../../hooks/useIsPro';
import type { Readiness } from '../../hooks/useReadiness';
import { useSubmitResponse } from '../../hooks/useSubmitResponse';
import { FormSession } from '../../runner/FormSession';
import type { KioskCycle, KioskPhase } from '../../runner/KioskCycle';
import type { RunnableForm } from '../../runner/readiness';
import { AppText, ScrollColumn, Skeleton, StatusView } from '../ui';
import { FormRunner } from './FormRunner';

interface Props {
  readiness: Readiness;
  cycle: KioskCycle;
  phase: KioskPhase;
}

/** The form for one respondent. A changed form or an expired plan applies only before they begin. */
export function KioskForm({ readiness, cycle, phase }: Props): ReactNode {
  const isPro = useIsPro();
  const hasRespondent = phase !== 'waiting';
  const latestForm = isPro ? readiness.runnableForm : null;
  const [runnableForm, setRunnableForm] = useState(latestForm);
  if (runnableForm !== latestForm && !(runnableForm && hasRespondent)) {
    setRunnableForm(latestForm);
  }

  if (runnableForm) {
    return (
      <KioskRunner
        runnableForm={runnableForm}
        cycle={cycle}
        isIdleWarningVisible={phase === 'idleWarning'}
      />
    );
  }
  if (isPro && readiness.blockers.length === 0 && !readiness.error) {
    return (
      <ScrollColumn>
        <Skeleton />
      </ScrollColumn>
    );
  }
  return (
    <ScrollColumn>
      <StatusView
        icon={CirclePause}
        tone="neutral"
        title="Not taking answers"
        message={`Please tell the organiser that ${describePauseReason(isPro, readiness)}.`}
      />
      <AppText variant="caption" color="mutedForeground" isCentered>
        Organiser: hold the top right corner to exit.
      </AppText>
    </ScrollColumn>
  );
}

function describePauseReason(isPro: boolean, { blockers }: Readiness): string {
  if (!isPro) {
    return 'their Formfern Pro has ended';
  }
  if (blockers.includes('closed')) {
    return 'the form is closed';
  }
  return blockers.length > 0
    ? 'the form’s settings have changed'
    : 'the form couldn’t be loaded';
}

// Memoized, so that neither the first touch nor a background check re-renders the page.
const KioskRunner = memo(function KioskRunnerContent({
  runnableForm,
  cycle,
  isIdleWarningVisible,
}: {
  runnableForm: RunnableForm;
  cycle: KioskCycle;
  isIdleWarningVisible: boolean;
}): ReactNode {
  const session = useMemo(() => {
    const newSession = new FormSession(runnableForm);
    // Typing and system pickers cause no touch on the app's own views.
    newSession.subscribe(cycle.recordActivity);
    return newSession;
  }, [runnableForm, cycle]);
  const submitResponse = useSubmitResponse(session, {
    source: 'kiosk',
    onQueued: cycle.showThankYou,
  });

  /** Returns false, which leaves the touch to the control under it. */
  function observeTouch(): boolean {
    cycle.recordActivity();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      <FormRunner
        session={session}
        isSharedDevice
        isIdleWarningVisible={isIdleWarningVisible}
        onSubmit={submitResponse}
        onStartOver={cycle.resetForm}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
