import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { BlankFormSheet } from '../components/creation/BlankFormSheet';
import { OfflineBanner } from '../components/OfflineBanner';
import {
  AppBar,
  Badge,
  GroupLabel,
  ListGroup,
  ListItem,
  Screen,
  ScrollColumn,
  type IconComponent,
} from '../components/ui';
import { formatDraftSummary } from '../forms/drafts';
import { TEMPLATES, type Template } from '../forms/templates';
import { useIsPro } from '../hooks/useIsPro';
import { useProGate } from '../hooks/useProGate';

const TEMPLATE_ICONS: Record<Template['id'], IconComponent> = {
  feedback: MessageSquareHeart,
  rsvp: CalendarCheck,
  quiz: GraduationCap,
  signup: UserPlus,
  classSurvey: School,
};

interface Props {
  onBack: () => void;
  onDescribe: () => void;
  onPasteQuestions: () => void;
  onOpenTemplate: (templateId: string) => void;
  onCreated: (formId: string) => void;
}

export function NewFormScreen({
  onBack,
  onDescribe,
  onPasteQuestions,
  onOpenTemplate,
  onCreated,
}: Props): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  const [isBlankSheetOpen, setIsBlankSheetOpen] = useState(false);
  return (
    <Screen isEdgeToEdge>
      <AppBar title="New form" onBack={onBack} />
      <OfflineBanner message="Reconnect to create a form" />
      <ScrollColumn>
        <ListGroup>
          <ListItem
            layout="large"
            icon={Plus}
            title="Blank"
            detail="Start with just a title"
            onPress={() => setIsBlankSheetOpen(true)}
          />
        </ListGroup>
        <ListGroup>
          <ListItem
            layout="large"
            icon={Sparkles}
            title="Describe"
            detail="Say what you need, get a draft"
            accessory={isPro ? undefined : <Badge label="PRO" />}
            onPress={() => requirePro('describe', onDescribe)}
          />
        </ListGroup>
        <ListGroup>
          <ListItem
            layout="large"
            icon={ClipboardPaste}
            title="Paste questions"
            detail="From a document or a note"
            onPress={onPasteQuestions}
          />
        </ListGroup>
        <GroupLabel>Templates</GroupLabel>
        <ListGroup>
          {TEMPLATES.map(({ id, name, createDraft }) => (
            <ListItem
              key={id}
              icon={TEMPLATE_ICONS[id]}
              title={name}
              detail={formatDraftSummary(createDraft())}
              onPress={() => onOpenTemplate(id)}
            />
          ))}
        </ListGroup>
      </ScrollColumn>
      <BlankFormSheet
        isOpen={isBlankSheetOpen}
        onClose={() => setIsBlankSheetOpen(false)}
        onCreated={onCreated}
      />
    </Screen>
  );
}
