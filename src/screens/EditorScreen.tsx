import { useState, type ReactNode } from 'react';
import { EditorToolbar } from '../components/editor/EditorToolbar';
import { ItemPreviewList } from '../components/editor/ItemPreviewList';
import { ShareSheet } from '../components/editor/ShareSheet';
import { AppBar, Screen, ScrollColumn, Skeleton } from '../components/ui';
import { useForm } from '../hooks/useForm';
import { useIsOnline } from '../hooks/useIsOnline';

interface Props {
  formId: string;
  isFocused: boolean;
  onBack: () => void;
  onOpenPreview: () => void;
  onOpenResponses: () => void;
  onOpenOfflineFill: () => void;
  onOpenCheckIn: () => void;
}

export function EditorScreen({
  formId,
  onBack,
  onOpenPreview,
  onOpenResponses,
}: Props): ReactNode {
  const { form } = useForm(formId);
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<string | null>(null);
  return (
    <Screen>
      <AppBar title="Edit form" onBack={onBack} />
      <ScrollColumn>
        {form ? <ItemPreviewList items={form.items} /> : <Skeleton />}
      </ScrollColumn>
      <EditorToolbar
        formId={formId}
        isReadOnly={!isOnline}
        onPreview={onOpenPreview}
        onShare={() => setOpenSheet('share')}
        onAdd={() => setOpenSheet('add')}
        onCollect={() => setOpenSheet('collect')}
        onOpenResponses={onOpenResponses}
      />
      <ShareSheet
        formId={openSheet === 'share' ? formId : null}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
