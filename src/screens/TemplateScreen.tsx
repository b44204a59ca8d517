import { useState, type ReactNode } from 'react';
import { CreateFooter } from '../components/creation/CreateFooter';
import { ItemPreviewList } from '../components/editor/ItemPreviewList';
import { TitleCard } from '../components/editor/TitleCard';
import { OfflineBanner } from '../components/OfflineBanner';
import {
  AppBar,
  AppText,
  GroupLabel,
  Screen,
  ScrollColumn,
} from '../components/ui';
import { formatDraftSummary } from '../forms/drafts';
import { getTemplate } from '../forms/templates';
import { useFormCreation } from '../hooks/useFormCreation';

interface Props {
  templateId: string;
  onBack: () => void;
  onCreated: (formId: string) => void;
}

export function TemplateScreen({
  templateId,
  onBack,
  onCreated,
}: Props): ReactNode {
  const template = getTemplate(templateId);
  const [draft] = useState(template.createDraft);
  const creation = useFormCreation(onCreated);
  return (
    <Screen>
      <AppBar title={`${template.name} template`} onBack={onBack} />
      <OfflineBanner message="Reconnect to create a form" />
      <ScrollColumn>
        <TitleCard>
          <AppText role="heading" variant="title">
            {draft.title}
          </AppText>
          <AppText color="mutedForeground">{draft.description}</AppText>
        </TitleCard>
        <GroupLabel>{formatDraftSummary(draft)}</GroupLabel>
        <ItemPreviewList items={draft.items} />
        <AppText variant="caption" color="mutedForeground" isCentered>
          You can change anything after you create it.
        </AppText>
      </ScrollColumn>
      <CreateFooter draft={draft} creation={creation} />
    </Screen>
  );
}
