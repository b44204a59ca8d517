import { replaceQuestion } from '../forms/itemDefaults';
import {
  getItemImage,
  getItemOptions,
  isAnswerableItem,
  isChoiceQuestion,
  type AnswerableItem,
  type FormDraft,
  type Item,
  type ItemImage,
  type Question,
} from '../forms/types';
import {
  findItem,
  findItemIndex,
  omitItem,
  type CreateItemEdit,
  type Edit,
  type ItemChanges,
} from './edits';
import { removeGrading, removeItemGrading } from './grading';
import { listItemsJumpingTo, retargetDanglingJumps } from './jumps';
import { hasOptionImages } from './restrictions';

/** Returns `form` as Google will hold it after `edit`. An edit of a missing item changes nothing. */
export function applyEdit<Draft extends FormDraft>(
  form: Draft,
  edit: Edit,
): Draft {
  return listSteps(form, edit).reduce(applyStep, form);
}

/** Splits `edit` into edits that each change one target, in the order that Google needs. */
export function listSteps(form: FormDraft, edit: Edit): Edit[] {
  if (edit.type === 'updateSettings') {
    return [edit, ...(edit.gradingEdits ?? [])];
  }
  if (edit.type !== 'deleteItem') {
    return [edit];
  }
  const remainingItems = omitItem(form.items, edit.itemId);
  const jumpEdits = listItemsJumpingTo(form.items, edit.itemId).map(
    ({ itemId, question }): Edit => ({
      type: 'updateItem',
      itemId,
      changes: { question: retargetDanglingJumps(question, remainingItems) },
    }),
  );
  return [...jumpEdits, edit];
}

export function applyStep<Draft extends FormDraft>(
  form: Draft,
  step: Edit,
): Draft {
  const { items } = form;
  switch (step.type) {
    case 'updateInfo':
      return { ...form, ...step.changes };
    case 'updateSettings':
      return {
        ...form,
        ...step.changes,
        items:
          step.changes.isQuiz === false ? items.map(removeItemGrading) : items,
      };
    case 'createItem': {
      const item = buildCreatedItem(step, form);
      return findItem(items, item.itemId)
        ? form
        : { ...form, items: insertItem(items, item, step.precedingItemIds) };
    }
    case 'updateItem':
      return {
        ...form,
        items: items.map(item =>
          item.itemId === step.itemId
            ? applyItemChanges(item, step.changes, form)
            : item,
        ),
      };
    case 'moveItem': {
      const item = findItem(items, step.itemId);
      return item
        ? { ...form, items: insertItem(items, item, step.precedingItemIds) }
        : form;
    }
    case 'deleteItem':
      return { ...form, items: omitItem(items, step.itemId) };
  }
}

function insertItem(
  items: readonly Item[],
  item: Item,
  precedingItemIds: string[],
): Item[] {
  const result = omitItem(items, item.itemId);
  const itemIds = new Set(result.map(({ itemId }) => itemId));
  const previousItemId = precedingItemIds.filter(id => itemIds.has(id)).pop();
  const index = previousItemId ? findItemIndex(result, previousItemId) + 1 : 0;
  result.splice(index, 0, item);
  return result;
}

function buildCreatedItem(
  { item, imageSourceItemId }: CreateItemEdit,
  form: FormDraft,
): Item {
  const createdItem = isAnswerableItem(item)
    ? replaceQuestion(item, conformQuestion(item.question, form))
    : item;
  const sourceItem =
    imageSourceItemId && findItem(form.items, imageSourceItemId);
  const uri = sourceItem && getItemImage(sourceItem)?.uri;
  return uri ? updateImage(createdItem, { uri }) : createdItem;
}

function updateImage(item: Item, changes: Partial<ItemImage>): Item {
  return 'image' in item && item.image
    ? { ...item, image: { ...item.image, ...changes } }
    : item;
}

function applyItemChanges(
  item: Item,
  { question, imageAltText, ...fields }: ItemChanges,
  form: FormDraft,
): Item {
  let updatedItem: Item = Object.assign({}, item, fields);
  if (imageAltText !== undefined) {
    updatedItem = updateImage(updatedItem, { altText: imageAltText });
  }
  if (!question || !isAnswerableItem(updatedItem)) {
    return updatedItem;
  }
  return replaceQuestion(
    updatedItem,
    keepAssignedFields(conformQuestion(question, form), updatedItem),
  );
}

/** Removes what Google would refuse because `form` has changed since `question` was typed. */
function conformQuestion(question: Question, form: FormDraft): Question {
  return retargetDanglingJumps(
    form.isQuiz ? question : removeGrading(question),
    form.items,
  );
}

/** Takes what Google assigns, the question id and the option image addresses, from `item`. */
function keepAssignedFields(
  question: Question,
  item: AnswerableItem,
): Question {
  if (question.type === 'grid') {
    return question;
  }
  const questionId = item.kind === 'question' ? item.question.questionId : '';
  return isChoiceQuestion(question) && hasOptionImages(item)
    ? { ...question, questionId, options: getItemOptions(item) }
    : { ...question, questionId };
}
