import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CONFLICT_MESSAGE, OFFLINE_MESSAGE } from '../../editor/editorMessages';
import { findItem } from '../../editor/edits';
import { isSameItem } from '../../editor/formContent';
import { getKindName } from '../../editor/itemNames';
import { hasReadOnlyStructure, isUndeletable } from '../../editor/restrictions';
import {
  EditorSessionContext,
  useHasConflict,
} from '../../hooks/useEditorSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  FieldError,
  Sheet,
  TextButton,
} from '../ui';
import { ItemFields } from './ItemFields';
import { getTypeLabel } from './itemLabels';
import { ItemSummary } from './ItemSummary';
import { useScrollRef } from './SortableList';
import { useItemEditor, type ItemEditorOptions } from './useItemEditor';
import { WebEditorNotice } from './WebEditorNotice';

export function ItemSheet({
  onClosed,
  ...options
}: ItemEditorOptions & { onClosed: () => void }): ReactNode {
  const { item, form, isNew, isOpen } = options;
  const editor = useItemEditor(options);
  const scrollRef = useScrollRef();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isDraftForm = useContext(EditorSessionContext) === null;
  const isOffline = !useIsOnline() && !isDraftForm;
  const hasConflict = useHasConflict(isOpen);
  const currentItem = findItem(form.items, item.itemId);
  // The sheet stays open after a conflict, so that its text can still be copied.
  const isOutdated =
    hasConflict && !isNew && !(currentItem && isSameItem(currentItem, item));
  const isDisabled = isOffline || isOutdated;
  const isEditable = item.kind !== 'unsupported';
  const title = isEditable ? getKindName(item) : getTypeLabel(item).label;

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.leftAction}>
          <TextButton
            label="Cancel"
            variant="body"
            color="mutedForeground"
            onPress={editor.requestClose}
          />
        </View>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <View style={styles.rightAction}>
          {isEditable && (
            <TextButton
              label="Save"
              isDisabled={isDisabled || editor.isCheckingResponses}
              onPress={editor.saveItem}
            />
          )}
        </View>
      </View>
      {isOffline && <Banner icon={WifiOff} message={OFFLINE_MESSAGE} isInset />}
      {isOutdated && (
        <Banner
          icon={RefreshCw}
          message={`${CONFLICT_MESSAGE}. Open this again to edit it.`}
          isInset
        />
      )}
      {editor.isSaveBlocked && (
        <FieldError message="Fix what’s marked in red to save." />
      )}
    </View>
  );

  const footer = (
    <ButtonRow>
      {!hasReadOnlyStructure(item) && (
        <Button
          label="Duplicate"
          icon={Copy}
          variant="secondary"
          isFlexible
          isDisabled={isDisabled || editor.isCheckingResponses}
          onPress={editor.duplicateItem}
        />
      )}
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        isFlexible
        isBusy={editor.isCheckingResponses}
        isDisabled={isDisabled || isUndeletable(form.items, item)}
        onPress={editor.deleteItem}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      header={header}
      footer={!isNew && !isKeyboardVisible && footer}
      scrollRef={scrollRef}
      onClose={editor.requestClose}
      onClosed={onClosed}
    >
      {!isEditable && <ItemSummary item={item} />}
      <WebEditorNotice item={item} items={form.items} />
      {isEditable && (
        <ItemFields
          item={item}
          form={form}
          isNew={isNew}
          draft={editor.draft}
          setDraft={editor.setDraft}
          errors={editor.errors}
          scrollRef={scrollRef}
        />
      )}
      {editor.confirmationSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  leftAction: { flex: 1, alignItems: 'flex-start' },
  // The offset aligns "Save", which is narrower than its touch target, with the fields.
  rightAction: { flex: 1, alignItems: 'flex-end', start: spacing.xs },
});
