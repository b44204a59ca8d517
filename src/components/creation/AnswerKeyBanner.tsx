import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { listItemsWithoutAnswerKey } from '../../forms/drafts';
import type { FormDraft, Item } from '../../forms/types';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

interface Props {
  draft: FormDraft;
  onOpenItem: (item: Item) => void;
}

/** Counts the quiz questions that have no correct answer, and opens the first. */
export function AnswerKeyBanner({ draft, onOpenItem }: Props): ReactNode {
  const items = listItemsWithoutAnswerKey(draft);
  const [firstItem] = items;
  if (!firstItem) {
    return null;
  }
  return (
    <Banner
      isInset
      icon={TriangleAlert}
      message={`${formatCount(items.length, 'question has', 'questions have')} no correct answer yet`}
      action={{ label: 'Fix', onPress: () => onOpenItem(firstItem) }}
    />
  );
}
