import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  isExamplePrompt,
  PromptExamples,
} from '../components/creation/PromptExamples';
import { DiscardGuard } from '../components/DiscardGuard';
import { OfflineBanner } from '../components/OfflineBanner';
import {
  AppBar,
  AppText,
  Button,
  Screen,
  ScreenFooter,
  ScrollColumn,
  Skeleton,
  Spinner,
  TextField,
} from '../components/ui';
import { getPromptError, MAX_PROMPT_LENGTH } from '../forms/drafting';
import type { FormDraft } from '../forms/types';
import { useDrafting } from '../hooks/useDrafting';
import { useIsOnline } from '../hooks/useIsOnline';
import { useProGate } from '../hooks/useProGate';
import { spacing } from '../theme';

interface Props {
  onBack: () => void;
  onDrafted: (draft: FormDraft) => void;
}

export function DescribeScreen({ onBack, onDrafted }: Props): ReactNode {
  const isOnline = useIsOnline();
  const requirePro = useProGate();
  const [prompt, setPrompt] = useState('');
  const [promptError, setPromptError] = useState<string | null>(null);
  const { startDrafting, cancelDrafting, isDrafting, errorMessage } =
    useDrafting(onDrafted);
  const hasTypedText = prompt.trim() !== '' && !isExamplePrompt(prompt);

  function changePrompt(text: string): void {
    setPrompt(text);
    setPromptError(null);
    cancelDrafting();
  }

  function submitPrompt(): void {
    const error = getPromptError(prompt);
    setPromptError(error);
    if (error === null) {
      Keyboard.dismiss();
      requirePro('describe', () => startDrafting(prompt));
    }
  }

  return (
    <Screen>
      <AppBar title="Describe" onBack={onBack} />
      <OfflineBanner message="Reconnect to draft a form" />
      <ScrollColumn>
        <AppText role="heading" variant="title">
          What do you need?
        </AppText>
        <AppText color="mutedForeground" style={styles.introduction}>
          AI drafts the questions. You check them before anything is created.
        </AppText>
        <TextField
          label="Describe your form"
          placeholder="Who is it for, and what do you want to find out?"
          value={prompt}
          onChangeText={changePrompt}
          error={promptError ?? errorMessage}
          characterLimit={MAX_PROMPT_LENGTH}
          editable={!isDrafting}
          multiline
          minLineCount={5}
        />
        {isDrafting && (
          <>
            <View style={styles.progress}>
              <Spinner label="Drafting" />
              <AppText
                aria-live="polite"
                color="mutedForeground"
                style={styles.progressText}
              >
                Drafting. This can take up to a minute.
              </AppText>
            </View>
            <Skeleton cardCount={3} />
          </>
        )}
        {!isDrafting && !hasTypedText && (
          <PromptExamples onSelect={changePrompt} />
        )}
      </ScrollColumn>
      <ScreenFooter>
        {isDrafting ? (
          <Button label="Cancel" variant="secondary" onPress={cancelDrafting} />
        ) : (
          <Button
            label="Draft questions"
            icon={Sparkles}
            isDisabled={!isOnline}
            onPress={submitPrompt}
          />
        )}
      </ScreenFooter>
      <DiscardGuard
        isDirty={hasTypedText}
        title="Discard this description?"
        message="What you typed here will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  progressText: { flex: 1 },
});
