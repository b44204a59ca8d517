import type { QuestionDraft } from '../../editor/questionDraft';
import type { FormDraft, Item } from '../../forms/types';
import type { FieldErrors } from '../../forms/validation';
import type { ScrollRef } from './SortableList';

/** What each group of a question's fields receives. */
export interface QuestionFieldProps {
  /** The item as it was when its sheet opened. */
  item: Item;
  form: FormDraft;
  draft: QuestionDraft;
  errors: FieldErrors;
  scrollRef: ScrollRef;
  onChange: (changes: Partial<QuestionDraft>) => void;
}
