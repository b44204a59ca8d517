import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edit } from '../../editor/edits';
import type { Failure } from '../../editor/failures';
import { convertToSingleLine } from '../../editor/typedText';
import { getTotalPoints } from '../../forms/points';
import type { FormDraft } from '../../forms/types';
import { getDescriptionError, getTitleError } from '../../forms/validation';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Badge, Spinner } from '../ui';
import { FailureNotice } from './FailureNotice';
import { InlineTextInput } from './InlineTextInput';
import { TitleCard } from './TitleCard';

interface Props {
  form: FormDraft;
  isSaving: boolean;
  isReadOnly: boolean;
  failure: Failure | undefined;
  onEdit: (edit: Edit) => void;
}

export function FormHeaderCard({
  form,
  isSaving,
  isReadOnly,
  failure,
  onEdit,
}: Props): ReactNode {
  const isDraft = useContext(EditorSessionContext) === null;
  const isCollectingEmails = form.emailCollection !== 'off';
  return (
    <TitleCard style={styles.card}>
      <View style={styles.fields}>
        <InlineTextInput
          label="Form title"
          savedText={form.title}
          variant="title"
          color="foreground"
          editable={!isReadOnly}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.title}
          getError={getTitleError}
          isSavedWhileTyping={isDraft}
          onSave={text =>
            onEdit({
              type: 'updateInfo',
              changes: { title: convertToSingleLine(text) },
            })
          }
        />
        <InlineTextInput
          label="Form description"
          placeholder={isReadOnly ? 'No description' : 'Add a description'}
          savedText={form.description}
          variant="body"
          color="mutedForeground"
          editable={!isReadOnly}
          style={styles.description}
          getError={getDescriptionError}
          isSavedWhileTyping={isDraft}
          onSave={text =>
            onEdit({
              type: 'updateInfo',
              changes: { description: text.trim() },
            })
          }
        />
      </View>
      <View style={styles.spinner}>
        {isSaving && <Spinner label="Saving" />}
      </View>
      {failure && <FailureNotice failure={failure} />}
      {(form.isQuiz || isCollectingEmails) && (
        <View style={styles.badges}>
          {form.isQuiz && (
            <Badge
              icon={GraduationCap}
              label={`Quiz · ${formatCount(getTotalPoints(form.items), 'point')}`}
            />
          )}
          {isCollectingEmails && (
            <Badge icon={Mail} label="Collects emails" tone="neutral" />
          )}
        </View>
      )}
    </TitleCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  description: { paddingTop: 6, paddingBottom: spacing.md },
  fields: { marginRight: spacing.xxl },
  spinner: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: 14,
  },
});
