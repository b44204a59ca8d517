import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorView } from '../components/ErrorView';
import { AppBar, Banner, IconButton, Screen, Skeleton } from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { ApiError } from '../services/api/ApiError';
import { contentColumn, spacing, useTheme } from '../theme';

const PAGE_LOAD_ERROR = new ApiError(
  'network_error',
  'responderUri failed to load',
);

type PageStatus = 'loading' | 'loaded' | 'failed';

interface Props {
  formId: string;
  onBack: () => void;
}

export function PreviewScreen({ formId, onBack }: Props): ReactNode {
  const [reloadCount, setReloadCount] = useState(0);
  const reloadPage = (): void => setReloadCount(reloadCount + 1);
  return (
    <Screen>
      <AppBar title="Preview" onBack={onBack}>
        <IconButton icon={RefreshCw} label="Reload" onPress={reloadPage} />
      </AppBar>
      <ResponderPage key={reloadCount} formId={formId} onRetry={reloadPage} />
    </Screen>
  );
}

interface PageProps {
  formId: string;
  onRetry: () => void;
}

function ResponderPage({ formId, onRetry }: PageProps): ReactNode {
  const { platform, getEditorSession } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { form, pendingEdits } = useStore(getEditorSession(formId).queue);
  const [status, setStatus] = useState<PageStatus>('loading');

  if (status === 'failed' || (status === 'loading' && !isOnline)) {
    return (
      <ErrorView
        title="Couldn’t load the preview"
        error={PAGE_LOAD_ERROR}
        onRetry={onRetry}
      />
    );
  }
  return (
    <View style={styles.page}>
      <Banner
        icon={Info}
        tone="neutral"
        message="Answers you submit here are recorded."
      />
      {/* Google's page shows an edit only once it is saved. */}
      {form && pendingEdits.length === 0 && (
        <platform.components.WebView
          uri={form.responderUri}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        >
          <View style={styles.skeleton}>
            <Skeleton lineCount={3} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  skeleton: { ...contentColumn, paddingVertical: spacing.lg },
});
