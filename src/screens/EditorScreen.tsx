import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { EditorBanners } from '../components/editor/EditorBanners';
import {
  EditorContent,
  type EditorNavigation,
} from '../components/editor/EditorContent';
import { FormSettingsSheet } from '../components/editor/FormSettingsSheet';
import { UndoButton } from '../components/editor/UndoButton';
import { ErrorView } from '../components/ErrorView';
import {
  AppBar,
  IconButton,
  Screen,
  ScrollColumn,
  Skeleton,
} from '../components/ui';
import { SETTINGS_TARGET_ID } from '../editor/edits';
import { findFailure } from '../editor/failures';
import {
  EditorSessionContext,
  useEditorSession,
} from '../hooks/useEditorSession';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStore } from '../hooks/useStore';
import { hasErrorCode } from '../services/api/ApiError';

interface Props extends EditorNavigation {
  formId: string;
  isFocused: boolean;
  onBack: () => void;
}

export function EditorScreen({
  formId,
  isFocused,
  onBack,
  ...navigation
}: Props): ReactNode {
  const session = useEditorSession(formId, isFocused);
  const { form, failures, readError } = useStore(session.queue);
  const isOnline = useIsOnline();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const isReadOnly =
    !form || !isOnline || hasErrorCode(readError, 'form_not_found');
  if (isReadOnly && isSettingsOpen) {
    setIsSettingsOpen(false);
  }

  return (
    <Screen>
      <AppBar title="Edit form" onBack={onBack}>
        <UndoButton session={session} isDisabled={isReadOnly} />
        <IconButton
          icon={SlidersHorizontal}
          label="Form settings"
          isDisabled={isReadOnly}
          onPress={() => setIsSettingsOpen(true)}
        />
      </AppBar>
      {form && (
        <EditorSessionContext value={session}>
          <EditorBanners session={session} />
          <EditorContent
            session={session}
            form={form}
            isReadOnly={isReadOnly}
            {...navigation}
          />
          <FormSettingsSheet
            isOpen={isSettingsOpen}
            form={form}
            failure={findFailure(failures, SETTINGS_TARGET_ID)}
            onEdit={session.submitEdit}
            onClose={() => setIsSettingsOpen(false)}
          />
        </EditorSessionContext>
      )}
      {!form && readError !== null && (
        <ErrorView
          title="Couldn’t open this form"
          error={readError}
          onRetry={session.queue.requestRead}
        />
      )}
      {!form && readError === null && (
        <ScrollColumn>
          <Skeleton cardCount={5} />
        </ScrollColumn>
      )}
    </Screen>
  );
}
