import { useFocusEffect } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Import from 'lucide-react-native/icons/import';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareSheet } from '../components/editor/ShareSheet';
import { FormMenuSheet } from '../components/home/FormMenuSheet';
import { FormRowList } from '../components/home/FormRowList';
import { CollectSheet } from '../components/runner/CollectSheet';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  LargeAppBar,
  Screen,
  ScreenFooter,
  ScrollingStatusView,
} from '../components/ui';
import type { FormRef } from '../forms/formRef';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { useUnsentCount } from '../hooks/useUnsentCount';
import { contentColumn, spacing } from '../theme';

interface Props {
  onCreateForm: () => void;
  onImportForm: () => void;
  onOpenOutbox: () => void;
  onOpenSettings: () => void;
  onOpenForm: (formId: string) => void;
  onOpenResponses: (formId: string) => void;
  onOpenOfflineFill: (formId: string) => void;
  onOpenCheckIn: (formId: string) => void;
}

export function HomeScreen({
  onCreateForm,
  onImportForm,
  onOpenOutbox,
  onOpenSettings,
  onOpenForm,
  onOpenResponses,
  onOpenOfflineFill,
  onOpenCheckIn,
}: Props): ReactNode {
  const { formList } = useServices();
  const formRefs = useStore(formList);
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  // It stays set after a sheet closes, so that the content remains during the animation.
  const [selectedFormRef, setSelectedFormRef] = useState<FormRef>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | 'collect'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openMenu = useCallback(
    (formId: string) => {
      setSelectedFormRef(formList.getFormRef(formId));
      setOpenSheet('menu');
    },
    [formList],
  );
  // A share or a notification can open another screen while a sheet is open.
  useFocusEffect(useCallback(() => () => setOpenSheet(undefined), []));

  const hasForms = formRefs.length > 0;
  const mainButtons = (
    <>
      <Button
        label="Import"
        icon={Import}
        variant="secondary"
        isFlexible={hasForms}
        isDisabled={!isOnline}
        onPress={onImportForm}
      />
      <Button
        label="New form"
        icon={Plus}
        isFlexible={hasForms}
        isDisabled={!isOnline}
        onPress={onCreateForm}
      />
    </>
  );

  return (
    <Screen>
      <LargeAppBar title="Forms">
        <IconButton
          icon={Inbox}
          label={unsentCount > 0 ? `Outbox, ${unsentCount} unsent` : 'Outbox'}
          badgeCount={unsentCount}
          onPress={onOpenOutbox}
        />
        <IconButton icon={Settings} label="Settings" onPress={onOpenSettings} />
      </LargeAppBar>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner
            isInset
            icon={WifiOff}
            message={
              hasForms
                ? 'You’re offline. This list is read-only.'
                : 'You’re offline. Reconnect to start.'
            }
          />
        </View>
      )}
      {hasForms ? (
        <>
          <FormRowList
            formRefs={formRefs}
            onOpenForm={onOpenForm}
            onOpenMenu={openMenu}
          />
          <ScreenFooter>
            <ButtonRow>{mainButtons}</ButtonRow>
          </ScreenFooter>
        </>
      ) : (
        <ScrollingStatusView
          icon={FilePlus}
          title="No forms yet."
          message="Create one or import an existing form."
        >
          {mainButtons}
        </ScrollingStatusView>
      )}
      {selectedFormRef && (
        <>
          <FormMenuSheet
            formRef={selectedFormRef}
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            onOpenResponses={() => onOpenResponses(selectedFormRef.formId)}
            onShare={() => setOpenSheet('share')}
            onCollect={() => setOpenSheet('collect')}
          />
          <ShareSheet
            formId={openSheet === 'share' ? selectedFormRef.formId : null}
            onClose={closeSheet}
          />
          <CollectSheet
            formId={openSheet === 'collect' ? selectedFormRef.formId : null}
            onClose={closeSheet}
            onOpenOfflineFill={onOpenOfflineFill}
            onOpenCheckIn={onOpenCheckIn}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { ...contentColumn, paddingVertical: spacing.xs },
});
