import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, Screen, ScrollingStatusView } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScrollingStatusView
        icon={CircleAlert}
        tone="error"
        title="Something went wrong"
        message="Your forms and saved answers are safe."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </ScrollingStatusView>
    </Screen>
  );
}
