import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, Screen, StatusView } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <StatusView
        icon={CircleAlert}
        tone="error"
        title="Something went wrong"
        message="Your forms and saved answers are safe."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </StatusView>
    </Screen>
  );
}
