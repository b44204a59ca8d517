import FilePlus from 'lucide-react-native/icons/file-plus';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, LargeAppBar, Screen, StatusView } from '../components/ui';

interface Props {
  onCreateForm: () => void;
  onImportForm: () => void;
}

export function HomeScreen({ onCreateForm, onImportForm }: Props): ReactNode {
  return (
    <Screen>
      <LargeAppBar title="Forms" />
      <StatusView
        icon={FilePlus}
        title="No forms yet."
        message="Create one or import an existing form."
      >
        <Button
          label="Import"
          icon={Import}
          variant="secondary"
          onPress={onImportForm}
        />
        <Button label="New form" icon={Plus} onPress={onCreateForm} />
      </StatusView>
    </Screen>
  );
}
