import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DriveFormRow } from '../components/import/DriveFormRow';
import { DriveListStatus } from '../components/import/DriveListStatus';
import { LinkField } from '../components/import/LinkField';
import { ShowAllFormsCard } from '../components/import/ShowAllFormsCard';
import { OfflineBanner } from '../components/OfflineBanner';
import {
  AppBar,
  BottomInset,
  Button,
  GroupLabel,
  ListGroupRow,
  Screen,
  SearchField,
} from '../components/ui';
import { getImportErrorMessage } from '../forms/importErrors';
import { useDriveForms } from '../hooks/useDriveForms';
import { useFormImport } from '../hooks/useFormImport';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { hasErrorCode } from '../services/api/ApiError';
import { contentColumn, spacing } from '../theme';

interface Props {
  initialText: string;
  onBack: () => void;
  onImported: (formId: string) => void;
}

export function ImportScreen({
  initialText,
  onBack,
  onImported,
}: Props): ReactNode {
  const { toasts } = useServices();
  const isOnline = useIsOnline();
  const [linkText, setLinkText] = useState(joinLines(initialText));
  const [searchText, setSearchText] = useState('');
  const drive = useDriveForms(searchText);
  const linkImport = useFormImport();
  const driveImport = useFormImport();
  const canImportLink = isOnline && linkText.trim() !== '';
  const needsDriveScope = hasErrorCode(
    linkImport.error,
    'drive_listing_required',
  );

  function importLink(): void {
    linkImport.mutate(linkText, { onSuccess: form => onImported(form.formId) });
  }

  function importDriveForm(formId: string): void {
    driveImport.mutate(buildEditLink(formId), {
      onSuccess: () => onImported(formId),
      onError: error =>
        toasts.showToast({
          message: getImportErrorMessage(error),
          isError: true,
        }),
    });
  }

  const linkSection = (
    <>
      <GroupLabel>Paste a link</GroupLabel>
      <LinkField
        value={linkText}
        error={
          linkImport.error && !needsDriveScope
            ? getImportErrorMessage(linkImport.error)
            : null
        }
        onChangeText={text => {
          setLinkText(joinLines(text));
          linkImport.reset();
        }}
        onSubmit={() => canImportLink && importLink()}
      />
      <Button
        label="Import"
        isBusy={linkImport.isPending}
        isDisabled={!canImportLink}
        onPress={importLink}
      />
      {needsDriveScope && (
        <ShowAllFormsCard
          title="This is the link for answering"
          message="To find the form behind it, Formfern needs to see the list of forms in your Drive."
          onGranted={importLink}
        />
      )}
    </>
  );

  const header = (
    <View style={styles.header}>
      {/* On a small phone, search results need this space above the keyboard. */}
      {searchText === '' && linkSection}
      <GroupLabel>Pick from drive</GroupLabel>
      <SearchField
        label="Search your Drive"
        value={searchText}
        onChangeText={setSearchText}
      />
    </View>
  );

  const footer = (
    <>
      <View style={styles.footer}>
        <DriveListStatus
          drive={drive}
          isSearching={searchText !== ''}
          canOfferAllForms={searchText !== '' || !needsDriveScope}
        />
      </View>
      <BottomInset />
    </>
  );

  return (
    <Screen isEdgeToEdge>
      <AppBar title="Import" onBack={onBack} />
      <OfflineBanner message="Reconnect to import" />
      <FlashList
        data={drive.forms}
        keyExtractor={form => form.formId}
        renderItem={({ item, index }) => {
          const isLast = index === drive.forms.length - 1;
          return (
            <View style={isLast ? styles.lastRow : contentColumn}>
              <ListGroupRow isFirst={index === 0} isLast={isLast}>
                <DriveFormRow
                  form={item}
                  isImporting={
                    driveImport.isPending &&
                    driveImport.variables === buildEditLink(item.formId)
                  }
                  onPress={() => importDriveForm(item.formId)}
                />
              </ListGroupRow>
            </View>
          );
        }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={drive.loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

function buildEditLink(formId: string): string {
  return `https://docs.google.com/forms/d/${formId}/edit`;
}

/** A single-line field drops line breaks, which would join a link to the next word. */
function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  lastRow: { ...contentColumn, paddingBottom: spacing.sm },
  footer: { ...contentColumn, gap: spacing.sm, paddingBottom: spacing.lg },
});
