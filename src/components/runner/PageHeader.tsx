import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDisplayTitle } from '../../forms/formRef';
import type { FormSession } from '../../runner/FormSession';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, ProgressBar } from '../ui';

const MAX_LARGE_TITLE_LENGTH = 60;
// Both title variants then stop at about 40 points, where a long word still fits a small phone.
const MAX_LARGE_TITLE_FONT_SCALE = 1.4;

interface Props {
  session: FormSession;
  pageIndex: number;
  children?: ReactNode;
}

export function PageHeader({ session, pageIndex, children }: Props): ReactNode {
  const { form, pages } = session;
  const page = pages[pageIndex];
  const title = page?.title || getDisplayTitle(form);
  const isLargeTitle = title.length <= MAX_LARGE_TITLE_LENGTH;
  const progressLabel = `Page ${pageIndex + 1} of ${pages.length}`;
  return (
    <View style={styles.header}>
      {pages.length > 1 && (
        <View style={styles.progress}>
          <AppText variant="caption" color="mutedForeground" isTabular>
            {progressLabel}
          </AppText>
          <ProgressBar
            label={progressLabel}
            ratio={(pageIndex + 1) / pages.length}
          />
        </View>
      )}
      <View style={styles.heading}>
        <AppText
          role="heading"
          aria-live="polite"
          variant={isLargeTitle ? 'largeTitle' : 'title'}
          maxFontSizeMultiplier={
            isLargeTitle ? MAX_LARGE_TITLE_FONT_SCALE : MAX_FONT_SCALE
          }
        >
          {title}
        </AppText>
        {page?.description ? (
          <AppText color="mutedForeground">{page.description}</AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
});
