import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../hooks/useStore';
import type { FormSession } from '../../runner/FormSession';
import { cornerRadius, spacing, useTheme } from '../../theme';
import {
  Button,
  ConfirmSheet,
  FieldError,
  IconButton,
  ScreenFooter,
} from '../ui';
import { useModalState, useRunnerSettings } from './RunnerContext';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface Props {
  session: FormSession;
  onSubmit: () => void;
  onStartOver?: () => void;
}

export function RunnerFooter({
  session,
  onSubmit,
  onStartOver,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { isSharedDevice } = useRunnerSettings();
  const [isConfirmingReset, setIsConfirmingReset] = useModalState();
  const [isConfirmingBlank, setIsConfirmingBlank] = useModalState();
  const status = useStoreSelector(session, state => state.status);
  const canGoBack = useStoreSelector(
    session,
    state => state.pageHistory.length > 1,
  );
  const isLastPage = useStoreSelector(
    session,
    () => session.getNextPageIndex() === null,
  );
  const handleMainPress = useDoubleTapGuard(session, () => {
    if (!isLastPage) {
      session.goToNextPage();
    } else if (!session.isResponseBlank()) {
      onSubmit();
    } else if (session.validateResponse()) {
      setIsConfirmingBlank(true);
    }
  });
  // A kiosk respondent cannot leave the app to free storage.
  const saveFailureAdvice = isSharedDevice
    ? 'Please tell the organiser that this device may be full.'
    : 'Free up space on this device, then submit again.';

  return (
    <View>
      <ScreenFooter>
        {status === 'saveFailed' && (
          <FieldError
            message={`Couldn’t save this response. ${saveFailureAdvice}`}
          />
        )}
        <View style={styles.buttons}>
          {canGoBack && (
            <View
              style={[styles.backButton, { backgroundColor: colors.control }]}
            >
              <IconButton
                icon={ChevronLeft}
                label="Previous page"
                onPress={() => session.goToPreviousPage()}
              />
            </View>
          )}
          {onStartOver && (
            <View style={styles.startOverButton}>
              <Button
                label="Start over"
                variant="secondary"
                onPress={() =>
                  session.hasInput()
                    ? setIsConfirmingReset(true)
                    : onStartOver()
                }
              />
            </View>
          )}
          <View style={styles.mainButton}>
            <Button
              label={isLastPage ? 'Submit' : 'Next'}
              isBusy={status === 'saving'}
              onPress={handleMainPress}
            />
          </View>
        </View>
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isConfirmingReset}
        title="Start over?"
        message="This clears every answer in this response."
        confirmLabel="Clear answers"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => {
          setIsConfirmingReset(false);
          onStartOver?.();
        }}
        onCancel={() => setIsConfirmingReset(false)}
      />
      <ConfirmSheet
        isOpen={isConfirmingBlank}
        title="Submit a blank response?"
        message="None of the questions has an answer yet."
        confirmLabel="Submit blank"
        cancelLabel="Keep going"
        onConfirm={() => {
          setIsConfirmingBlank(false);
          onSubmit();
        }}
        onCancel={() => setIsConfirmingBlank(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  backButton: {
    padding: 2,
    alignSelf: 'center',
    borderRadius: cornerRadius.pill,
  },
  // The main button takes nearly all the spare width, unless large text wraps it to its own row.
  startOverButton: { flexGrow: 1 },
  mainButton: { flexGrow: 20 },
});
