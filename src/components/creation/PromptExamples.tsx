import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { GroupLabel, ListGroup, ListItem } from '../ui';

const EXAMPLES = [
  {
    name: 'A quiz',
    icon: GraduationCap,
    prompt:
      'A 10-question quiz on photosynthesis for 12-year-olds, mostly multiple choice',
  },
  {
    name: 'Customer feedback',
    icon: MessageSquareHeart,
    prompt:
      'A one-minute survey for my bakery about our bread, prices and opening hours',
  },
  {
    name: 'An event signup',
    icon: UserPlus,
    prompt:
      'Volunteer signup for a school fair, with shifts, T-shirt size and an emergency contact',
  },
];

export function isExamplePrompt(prompt: string): boolean {
  return EXAMPLES.some(example => example.prompt === prompt);
}

interface Props {
  onSelect: (prompt: string) => void;
}

export function PromptExamples({ onSelect }: Props): ReactNode {
  return (
    <>
      <GroupLabel>Try an example</GroupLabel>
      <ListGroup>
        {EXAMPLES.map(({ name, icon, prompt }) => (
          <ListItem
            key={name}
            icon={icon}
            title={name}
            detail={prompt}
            accessory={null}
            onPress={() => onSelect(prompt)}
          />
        ))}
      </ListGroup>
    </>
  );
}
