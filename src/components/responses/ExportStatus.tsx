import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ResponseExport } from '../../hooks/useResponseExport';
import { useStore } from '../../hooks/useStore';
import { formatCount } from '../../utils/text';
import { AppText, Spinner, TextButton } from '../ui';
import { StatusRow } from './StatusRow';

interface Props extends ResponseExport {
  responseCount: number;
}

export function ExportStatus({
  phase,
  writtenRatio,
  cancelExport,
  responseCount,
}: Props): ReactNode {
  const ratio = useStore(writtenRatio);
  const isWriting = phase === 'writing';
  return (
    <StatusRow progress={isWriting ? { label: 'Exporting', ratio } : null}>
      {!isWriting && <Spinner label="Updating" />}
      <AppText variant="captionStrong" aria-live="polite" style={styles.text}>
        {isWriting
          ? `Exporting ${formatCount(responseCount, 'response')}…`
          : 'Checking for new responses…'}
      </AppText>
      <TextButton
        label="Cancel"
        accessibleName="Cancel export"
        variant="captionStrong"
        onPress={cancelExport}
      />
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
