import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { Edit } from '../../editor/edits';
import type { Failure } from '../../editor/failures';
import { hasItemGrading } from '../../editor/grading';
import { getTotalPoints } from '../../forms/points';
import type { FormDraft } from '../../forms/types';
import { formatCount } from '../../utils/text';
import { Button, ListItem, SegmentedControl, Sheet, Switch } from '../ui';
import { FailureNotice } from './FailureNotice';
import { QUIZ_OFF_PROMPT } from './prompts';
import { useConfirmation } from './useConfirmation';

type EmailCollection = FormDraft['emailCollection'];

const EMAIL_DETAILS: Record<EmailCollection, string> = {
  off: 'Know who sent each response',
  typed: 'People type their address',
  verified: 'People sign in to Google, so Kiosk and Offline fill can’t be used',
};

const EMAIL_SEGMENTS = [
  { value: 'typed', label: 'Typed in' },
  { value: 'verified', label: 'Verified' },
] as const;

interface Props {
  isOpen: boolean;
  form: FormDraft;
  failure?: Failure;
  onEdit: (edit: Edit) => void;
  onClose: () => void;
}

export function FormSettingsSheet({
  isOpen,
  form,
  failure,
  onEdit,
  onClose,
}: Props): ReactNode {
  const { requestConfirmation, confirmationSheet } = useConfirmation();

  async function setIsQuiz(isQuiz: boolean): Promise<void> {
    const isErasingGrading = !isQuiz && form.items.some(hasItemGrading);
    if (!isErasingGrading || (await requestConfirmation(QUIZ_OFF_PROMPT))) {
      onEdit({ type: 'updateSettings', changes: { isQuiz } });
    }
  }

  function setEmailCollection(emailCollection: EmailCollection): void {
    onEdit({ type: 'updateSettings', changes: { emailCollection } });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Form settings"
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <ListItem
        layout="flush"
        icon={GraduationCap}
        title="Quiz"
        detail={
          form.isQuiz
            ? `${formatCount(getTotalPoints(form.items), 'point')} in total`
            : 'Points, correct answers and feedback'
        }
        accessory={
          <Switch label="Quiz" value={form.isQuiz} onChange={setIsQuiz} />
        }
      />
      <ListItem
        layout="flush"
        icon={Mail}
        title="Collect email addresses"
        detail={EMAIL_DETAILS[form.emailCollection]}
        accessory={
          <Switch
            label="Collect email addresses"
            value={form.emailCollection !== 'off'}
            onChange={isOn => setEmailCollection(isOn ? 'typed' : 'off')}
          />
        }
      />
      {form.emailCollection !== 'off' && (
        <SegmentedControl
          segments={EMAIL_SEGMENTS}
          value={form.emailCollection}
          onChange={setEmailCollection}
        />
      )}
      {failure && <FailureNotice failure={failure} />}
      {confirmationSheet}
    </Sheet>
  );
}
