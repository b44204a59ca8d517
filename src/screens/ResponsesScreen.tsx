import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { ShareSheet } from '../components/editor/ShareSheet';
import { ErrorView } from '../components/ErrorView';
import { DateFilterSheet } from '../components/responses/DateFilterSheet';
import { EmptyResponses } from '../components/responses/EmptyResponses';
import { ExportStatus } from '../components/responses/ExportStatus';
import { RefreshBanner } from '../components/responses/RefreshBanner';
import { RefreshStatus } from '../components/responses/RefreshStatus';
import { ResponsesSkeleton } from '../components/responses/ResponsesSkeleton';
import { ResponseTabs } from '../components/responses/ResponseTabs';
import { StaleExportSheet } from '../components/responses/StaleExportSheet';
import { AppBar, IconButton, Screen } from '../components/ui';
import { useResponseExport } from '../hooks/useResponseExport';
import { useResponseFilters } from '../hooks/useResponseFilters';
import { useResponses } from '../hooks/useResponses';

interface Props {
  formId: string;
  onBack: () => void;
}

export function ResponsesScreen({ formId, onBack }: Props): ReactNode {
  const result = useResponses(formId);
  const { form, responses, updatedAtMs, error, refreshResponses } = result;
  const responseFilters = useResponseFilters();
  const responseExport = useResponseExport(formId, result);
  const [openSheet, setOpenSheet] = useState<'filter' | 'share' | null>(null);
  const hasResponses = form !== undefined && responses.length > 0;
  const isExporting =
    responseExport.phase === 'refreshing' || responseExport.phase === 'writing';

  function renderContent(): ReactNode {
    if (!form || (!hasResponses && updatedAtMs === null)) {
      return error ? (
        <ErrorView
          title="Couldn’t load responses"
          error={error}
          onRetry={result.startRefresh}
        />
      ) : (
        <ResponsesSkeleton />
      );
    }
    return (
      <>
        <RefreshBanner {...result} />
        {isExporting ? (
          <ExportStatus {...responseExport} responseCount={responses.length} />
        ) : (
          <RefreshStatus {...result} form={form} />
        )}
        {hasResponses ? (
          <ResponseTabs
            form={form}
            allResponses={responses}
            responseFilters={responseFilters}
            refreshResponses={refreshResponses}
          />
        ) : (
          <EmptyResponses
            onRefresh={refreshResponses}
            onShare={() => setOpenSheet('share')}
          />
        )}
      </>
    );
  }

  return (
    <Screen isEdgeToEdge>
      <AppBar title="Responses" onBack={onBack}>
        <IconButton
          icon={ListFilter}
          label="Filter"
          color={responseFilters.filters.length > 0 ? 'primaryText' : undefined}
          isDisabled={!hasResponses}
          onPress={() => setOpenSheet('filter')}
        />
        <IconButton
          icon={Download}
          label="Export CSV"
          isDisabled={!hasResponses || responseExport.phase !== 'idle'}
          onPress={responseExport.startExport}
        />
      </AppBar>
      {renderContent()}
      {updatedAtMs !== null && (
        <StaleExportSheet
          {...responseExport}
          responseCount={responses.length}
          updatedAtMs={updatedAtMs}
        />
      )}
      <DateFilterSheet
        isOpen={openSheet === 'filter'}
        responseFilters={responseFilters}
        onClose={() => setOpenSheet(null)}
      />
      <ShareSheet
        formId={openSheet === 'share' ? formId : null}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
