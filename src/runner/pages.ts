import { createQuestion, createQuestionItem } from '../forms/itemDefaults';
import type {
  AnswerableItem,
  Item,
  Option,
  QuestionItem,
} from '../forms/types';
import type { Schemas } from '../services/api/types';
import { listQuestionIds } from './answerFormats';
import type { RunnableForm } from './readiness';
import type { ResponderRules, ValidationRule } from './responderRules';

type Jump = Schemas['Jump'];

/** Google asks for a typed email outside the form's items. Here it is one more question. */
export const EMAIL_QUESTION_ID = 'emailAddress';
const EMAIL_ITEM = createQuestionItem(
  createQuestion('short', { questionId: EMAIL_QUESTION_ID }),
  { itemId: EMAIL_QUESTION_ID, title: 'Email', required: true },
);
const MAX_EMAIL_LENGTH = 254;
const EMAIL_RULES: ValidationRule[] = [
  { type: 'email', arguments: [], message: '' },
  { type: 'lengthAtMost', arguments: [String(MAX_EMAIL_LENGTH)], message: '' },
];

export interface Page {
  /** The item id of the page's section break. Null for the first page. */
  sectionId: string | null;
  title: string;
  description: string;
  items: Item[];
  /** The questions whose options have jumps, in order. */
  jumpItems: QuestionItem[];
  /** Applies when no selected option has a jump. */
  afterSectionJump: Jump | undefined;
}

/** Splits a form at its section breaks. */
export function buildPages({ form, rules }: RunnableForm): Page[] {
  const jumpsBySectionId = new Map(
    rules.afterSectionJumps.map(({ sectionId, jump }) => [sectionId, jump]),
  );
  const createPage = (
    sectionId: string | null,
    { title, description }: Pick<Page, 'title' | 'description'>,
  ): Page => ({
    sectionId,
    title,
    description,
    items: [],
    jumpItems: [],
    afterSectionJump: jumpsBySectionId.get(sectionId),
  });

  let page = createPage(null, form);
  const pages = [page];
  if (form.emailCollection === 'typed') {
    page.items.push(EMAIL_ITEM);
  }
  for (const item of form.items) {
    if (item.kind === 'section') {
      page = createPage(item.itemId, item);
      pages.push(page);
    } else {
      page.items.push(item);
      if (item.kind === 'question' && hasOptionJumps(item)) {
        page.jumpItems.push(item);
      }
    }
  }
  return pages;
}

/** Returns null when the page leads to Submit. The last answered jump question wins. */
export function getNextPageIndex(
  pages: Page[],
  pageIndex: number,
  getSelectedOption: (item: QuestionItem) => Option | undefined,
): number | null {
  let jump = pages[pageIndex]?.afterSectionJump;
  for (const item of pages[pageIndex]?.jumpItems ?? []) {
    jump = getSelectedOption(item)?.jump ?? jump;
  }
  const followingIndex = pageIndex + 1 < pages.length ? pageIndex + 1 : null;
  switch (jump?.action) {
    case undefined:
    case 'next':
      return followingIndex;
    case 'restart':
      return 0;
    case 'submit':
      return null;
    case 'section': {
      const { sectionId } = jump;
      const targetIndex = pages.findIndex(page => page.sectionId === sectionId);
      return targetIndex === -1 ? followingIndex : targetIndex;
    }
  }
}

export function listItemRules(
  item: AnswerableItem,
  { validationRules }: ResponderRules,
): readonly ValidationRule[] {
  if (item === EMAIL_ITEM) {
    return EMAIL_RULES;
  }
  // Each row of a grid repeats the grid's rules.
  return (
    listQuestionIds(item)
      .map(questionId => validationRules[questionId])
      .find(Boolean) ?? []
  );
}

function hasOptionJumps({ question }: QuestionItem): boolean {
  return (
    (question.type === 'radio' || question.type === 'dropdown') &&
    question.options.some(option => option.jump)
  );
}
