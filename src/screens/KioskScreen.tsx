import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  AccessibilityInfo,
  BackHandler,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { IdleWarning } from '../components/runner/IdleWarning';
import { KioskExitCorner } from '../components/runner/KioskExitCorner';
import { KioskForm } from '../components/runner/KioskForm';
import { Banner, Button, Screen, ScrollingStatusView } from '../components/ui';
import { useKioskExit } from '../hooks/useKioskExit';
import { useReadiness } from '../hooks/useReadiness';
import { usePlatform } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { KioskCycle } from '../runner/KioskCycle';
import { logError } from '../utils/logging';

/** The form, full screen, for one respondent after another. */
export function KioskScreen({ formId }: { formId: string }): ReactNode {
  const { setKeepAwake } = usePlatform();
  const readiness = useReadiness(formId);
  const [cycle] = useState(() => new KioskCycle());
  const { phase, resetCount } = useStore(cycle);
  const { requestExit, hasExitFailed } = useKioskExit(formId);

  useEffect(() => {
    setKeepAwake(true);
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => {
      setKeepAwake(false);
      backSubscription.remove();
      cycle.cancelTimer();
    };
  }, [cycle, setKeepAwake]);

  return (
    <View style={styles.fill}>
      <StatusBar hidden />
      <Screen>
        {hasExitFailed && (
          <Banner
            icon={CircleAlert}
            tone="error"
            message="Couldn’t exit the kiosk. Try again."
          />
        )}
        {phase === 'thankYou' ? (
          <ThankYouView />
        ) : (
          <ErrorBoundary
            key={resetCount}
            fallback={<RenderErrorView onRestart={cycle.resetForm} />}
            onError={error => logError('renderKiosk', error)}
          >
            <KioskForm readiness={readiness} cycle={cycle} phase={phase} />
          </ErrorBoundary>
        )}
      </Screen>
      {phase === 'idleWarning' && (
        <IdleWarning onContinue={cycle.recordActivity} />
      )}
      <KioskExitCorner onLongPress={requestExit} />
    </View>
  );
}

function ThankYouView(): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility('Thank you'), []);
  return (
    <ScrollingStatusView
      icon={Check}
      title="Thank you"
      message="Your response has been saved."
    />
  );
}

function RenderErrorView({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <ScrollingStatusView
      icon={CircleAlert}
      tone="error"
      title="Something went wrong"
      message="Your answers weren’t submitted. Please start again."
    >
      <Button label="Start again" onPress={onRestart} />
    </ScrollingStatusView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
