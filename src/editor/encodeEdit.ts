import { dequal } from 'dequal';
import type { Form, Item } from '../forms/types';
import type { Schemas } from '../services/api/types';
import { applyStep, listSteps } from './applyEdit';
import { findItemIndex, getTargetId, type Edit } from './edits';
import { listRowIds, type IdMap } from './IdMap';

type ApiEdit = Schemas['Edit'];

/** Resolves `edit` to indexes and previous values in `form`. It is empty when nothing changes. */
export function encodeEdit(form: Form, edit: Edit, ids: IdMap): ApiEdit[] {
  const apiEdits: ApiEdit[] = [];
  let currentForm = form;
  for (const step of listSteps(form, edit)) {
    const updatedForm = applyStep(currentForm, step);
    if (!dequal(currentForm, updatedForm)) {
      apiEdits.push(encodeStep(step, currentForm, updatedForm, ids));
    }
    currentForm = updatedForm;
  }
  return apiEdits;
}

function encodeStep(
  step: Edit,
  form: Form,
  updatedForm: Form,
  ids: IdMap,
): ApiEdit {
  const index = findItemIndex(form.items, getTargetId(step));
  const updatedIndex = findItemIndex(updatedForm.items, getTargetId(step));
  switch (step.type) {
    case 'updateInfo':
    case 'updateSettings':
      return { type: step.type, ...step.changes };
    case 'createItem': {
      const item = ids.encodeItem(getItemAt(updatedForm, updatedIndex));
      return { type: step.type, index: updatedIndex, item };
    }
    case 'updateItem': {
      const previousItem = ids.encodeItem(getItemAt(form, index));
      const updatedItem = clearNewRowIds(
        ids.encodeItem(getItemAt(updatedForm, index)),
        previousItem,
      );
      return { type: step.type, index, previousItem, updatedItem };
    }
    case 'moveItem':
      return {
        type: step.type,
        itemId: ids.getGoogleId(step.itemId),
        fromIndex: index,
        toIndex: updatedIndex,
      };
    case 'deleteItem':
      return { type: step.type, index };
  }
}

function getItemAt(form: Form, index: number): Item {
  const item = form.items[index];
  if (!item) {
    throw new RangeError(`no item at index=${index}`);
  }
  return item;
}

/** The server takes an empty questionId for a grid row that `previousItem` lacks. */
function clearNewRowIds(item: Item, previousItem: Item): Item {
  if (item.kind !== 'grid') {
    return item;
  }
  const previousRowIds = listRowIds(previousItem);
  const gridRows = item.question.gridRows.map(row =>
    previousRowIds.includes(row.questionId) ? row : { ...row, questionId: '' },
  );
  return { ...item, question: { ...item.question, gridRows } };
}
