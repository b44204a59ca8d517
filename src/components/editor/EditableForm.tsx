import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import {
  buildMoveEdit,
  findItemIndex,
  getTargetId,
  INFO_TARGET_ID,
  SETTINGS_TARGET_ID,
  type Edit,
} from '../../editor/edits';
import { findFailure, type Failure } from '../../editor/failures';
import { getSectionNumbers } from '../../editor/itemNames';
import type { FormDraft, Item } from '../../forms/types';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { ScrollColumn, StatusView } from '../ui';
import { FormHeaderCard } from './FormHeaderCard';
import { ItemCard } from './ItemCard';
import { SortableList, useScrollRef } from './SortableList';
import { useRevealAppendedItem } from './useRevealAppendedItem';

interface Props {
  form: FormDraft;
  onEdit: (edit: Edit) => void;
  onOpenItem: (item: Item) => void;
  pendingEdits?: readonly Edit[];
  failures?: readonly Failure[];
  isReadOnly?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The scrolling cards of a form: its title, then its items. */
export function EditableForm({
  form,
  onEdit,
  onOpenItem,
  pendingEdits = [],
  failures = [],
  isReadOnly = false,
  header,
  footer,
}: Props): ReactNode {
  const { items } = form;
  const scrollRef = useScrollRef();
  const handleContentSizeChange = useRevealAppendedItem(scrollRef, items);
  const sectionNumbers = getSectionNumbers(items);
  const savingIds = new Set(pendingEdits.map(getTargetId));

  const moveItem = (itemId: string, toIndex: number): void =>
    onEdit(buildMoveEdit(items, itemId, Math.max(toIndex, 0)));
  const handleMoveBy = useLatestCallback((itemId: string, offset: number) =>
    moveItem(itemId, findItemIndex(items, itemId) + offset),
  );
  const handleEdit = useLatestCallback(onEdit);
  const handleOpen = useLatestCallback(onOpenItem);

  return (
    <ScrollColumn ref={scrollRef} onContentSizeChange={handleContentSizeChange}>
      {header}
      <FormHeaderCard
        form={form}
        isSaving={
          savingIds.has(INFO_TARGET_ID) || savingIds.has(SETTINGS_TARGET_ID)
        }
        isReadOnly={isReadOnly}
        failure={findFailure(failures, INFO_TARGET_ID)}
        onEdit={handleEdit}
      />
      <SortableList
        rows={items}
        getKey={getItemId}
        scrollRef={scrollRef}
        onMove={moveItem}
        renderRow={item => (
          <ItemCard
            item={item}
            sectionNumber={sectionNumbers.get(item.itemId)}
            isSaving={savingIds.has(item.itemId)}
            isReadOnly={isReadOnly}
            failure={findFailure(failures, item.itemId)}
            onOpen={handleOpen}
            onEdit={handleEdit}
            onMoveBy={handleMoveBy}
          />
        )}
      />
      {items.length === 0 && (
        <StatusView
          icon={ListPlus}
          title="No questions yet"
          message="Tap + to add the first one."
        />
      )}
      {footer}
    </ScrollColumn>
  );
}

function getItemId(item: Item): string {
  return item.itemId;
}
