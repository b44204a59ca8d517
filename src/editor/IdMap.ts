import { isChoiceQuestion, type Form, type Item } from '../forms/types';

/**
 * Translates between Google's ids and the Editor's. An item or grid row keeps its first id in the
 * Editor, also when Google assigns one or creates it again. So pending edits, open sheets, the undo
 * history and React keys never hold an outdated id.
 */
export class IdMap {
  private readonly editorIds: ReadonlyMap<string, string>;

  constructor(
    private readonly googleIds: ReadonlyMap<string, string> = new Map(),
  ) {
    this.editorIds = new Map(
      [...googleIds].map(([editorId, googleId]) => [googleId, editorId]),
    );
  }

  getGoogleId = (editorId: string): string =>
    this.googleIds.get(editorId) ?? editorId;

  getEditorId = (googleId: string): string =>
    this.editorIds.get(googleId) ?? googleId;

  encodeItem(item: Item): Item {
    return mapIds(item, this.getGoogleId);
  }

  decodeForm(form: Form): Form {
    const items = form.items.map(item => mapIds(item, this.getEditorId));
    return { ...form, items };
  }

  /** Pairs each id that is new in `receivedForm` with the one at its index in `expectedForm`. */
  withAssignedIds(
    previousForm: Form,
    expectedForm: Form,
    receivedForm: Form,
  ): IdMap {
    const previousGoogleIds = new Set(
      listIds(previousForm).map(this.getGoogleId),
    );
    const expectedIds = listIds(expectedForm);
    const googleIds = new Map(this.googleIds);
    listIds(receivedForm).forEach((googleId, index) => {
      const editorId = expectedIds[index];
      if (editorId && !previousGoogleIds.has(googleId)) {
        googleIds.set(editorId, googleId);
      }
    });
    return new IdMap(googleIds);
  }
}

export function listRowIds(item: Item | undefined): string[] {
  return item?.kind === 'grid'
    ? item.question.gridRows.map(row => row.questionId)
    : [];
}

function listIds(form: Form): string[] {
  return form.items.flatMap(item => [item.itemId, ...listRowIds(item)]);
}

function mapIds(item: Item, mapId: (id: string) => string): Item {
  const itemId = mapId(item.itemId);
  if (item.kind === 'grid') {
    const gridRows = item.question.gridRows.map(row => ({
      ...row,
      questionId: mapId(row.questionId),
    }));
    return { ...item, itemId, question: { ...item.question, gridRows } };
  }
  if (item.kind === 'question' && isChoiceQuestion(item.question)) {
    const options = item.question.options.map(({ jump, ...option }) => ({
      ...option,
      jump: jump?.sectionId
        ? { ...jump, sectionId: mapId(jump.sectionId) }
        : jump,
    }));
    return { ...item, itemId, question: { ...item.question, options } };
  }
  return { ...item, itemId };
}
