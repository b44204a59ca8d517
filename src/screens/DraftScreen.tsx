import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerKeyBanner } from '../components/creation/AnswerKeyBanner';
import { AsteriskBanner } from '../components/creation/AsteriskBanner';
import { CreateFooter } from '../components/creation/CreateFooter';
import { UnparsedLinesCard } from '../components/creation/UnparsedLinesCard';
import { DiscardGuard } from '../components/DiscardGuard';
import { DraftEditor } from '../components/editor/DraftEditor';
import { OfflineBanner } from '../components/OfflineBanner';
import { AppBar, AppText, Screen } from '../components/ui';
import { formatDraftSummary } from '../forms/drafts';
import { createQuestion, createQuestionItem } from '../forms/itemDefaults';
import { fitTitle } from '../forms/pasting/titles';
import type { FormDraft, Item } from '../forms/types';
import { useFormCreation } from '../hooks/useFormCreation';
import { useServices } from '../hooks/useServices';
import { spacing } from '../theme';

interface Props {
  initialDraft: FormDraft;
  initialUnparsedLines: readonly string[];
  ambiguousOptions: readonly string[];
  onBack: () => void;
  onCreated: (formId: string) => void;
}

export function DraftScreen({
  initialDraft,
  initialUnparsedLines,
  ambiguousOptions,
  onBack,
  onCreated,
}: Props): ReactNode {
  const { toasts } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const [unparsedLines, setUnparsedLines] = useState(initialUnparsedLines);
  const creation = useFormCreation(onCreated);

  function dismissLine(lineIndex: number): void {
    setUnparsedLines(unparsedLines.filter((_, index) => index !== lineIndex));
  }

  function addLine(line: string, lineIndex: number): void {
    const item = createQuestionItem(createQuestion('short'), fitTitle(line));
    setDraft({ ...draft, items: [...draft.items, item] });
    dismissLine(lineIndex);
    toasts.showToast({ message: 'Added as the last question' });
  }

  const renderHeader = (openItem: (item: Item) => void): ReactNode => (
    <View style={styles.header}>
      <AppText variant="groupLabel" color="mutedForeground">
        {formatDraftSummary(draft)}
      </AppText>
      <AnswerKeyBanner draft={draft} onOpenItem={openItem} />
      <AsteriskBanner options={ambiguousOptions} />
      {unparsedLines.length > 0 && (
        <UnparsedLinesCard
          lines={unparsedLines}
          onAddLine={addLine}
          onDismissLine={dismissLine}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <AppBar title="Draft" onBack={onBack} />
      <OfflineBanner message="Reconnect to create this form" />
      {/* An edit made during the request would be missing from the created form. */}
      <View style={[styles.editor, creation.isCreating && styles.locked]}>
        <DraftEditor
          draft={draft}
          onChange={setDraft}
          renderHeader={renderHeader}
        />
      </View>
      <CreateFooter draft={draft} creation={creation} />
      <DiscardGuard
        isDirty
        title="Discard this draft?"
        message="It hasn’t been created yet, so your changes to it will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  editor: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
