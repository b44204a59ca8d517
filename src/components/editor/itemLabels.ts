import Calendar from 'lucide-react-native/icons/calendar';
import CircleChevronDown from 'lucide-react-native/icons/circle-chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ImageIcon from 'lucide-react-native/icons/image';
import Minus from 'lucide-react-native/icons/minus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';
import Upload from 'lucide-react-native/icons/upload';
import Video from 'lucide-react-native/icons/video';
import {
  isAnswerableItem,
  type Item,
  type QuestionType,
} from '../../forms/types';
import type { Schemas } from '../../services/api/types';
import type { IconComponent } from '../ui';

export type LayoutType = 'section' | 'text' | 'image';
type ItemType =
  QuestionType | LayoutType | Schemas['UnsupportedItem']['unsupportedType'];

interface TypeLabel {
  label: string;
  icon: IconComponent;
}

const QUESTION_TYPE_LABELS: Record<QuestionType, TypeLabel> = {
  short: { label: 'Short answer', icon: Minus },
  paragraph: { label: 'Paragraph', icon: TextAlignStart },
  radio: { label: 'Multiple choice', icon: CircleDot },
  checkbox: { label: 'Checkboxes', icon: SquareCheck },
  dropdown: { label: 'Dropdown', icon: CircleChevronDown },
  scale: { label: 'Linear scale', icon: Ruler },
  rating: { label: 'Rating', icon: Star },
  grid: { label: 'Grid', icon: Grid3x3 },
  date: { label: 'Date', icon: Calendar },
  time: { label: 'Time', icon: Clock },
};

export const QUESTION_TYPES = Object.keys(
  QUESTION_TYPE_LABELS,
) as QuestionType[];

export const TYPE_LABELS: Record<ItemType, TypeLabel> = {
  ...QUESTION_TYPE_LABELS,
  section: { label: 'Section', icon: Rows2 },
  text: { label: 'Text', icon: Type },
  image: { label: 'Image', icon: ImageIcon },
  video: { label: 'Video', icon: Video },
  fileUpload: { label: 'File upload', icon: Upload },
  unknown: { label: 'Other item', icon: CircleQuestionMark },
};

export function getTypeLabel(item: Item): TypeLabel {
  if (isAnswerableItem(item)) {
    return TYPE_LABELS[item.question.type];
  }
  return TYPE_LABELS[
    item.kind === 'unsupported' ? item.unsupportedType : item.kind
  ];
}
