import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  countNewResponses,
  getDisplayTitle,
  type FormRef,
} from '../../forms/formRef';
import { spacing, type Tone } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';
import { formatRelativeTime } from '../../utils/time';
import {
  AppText,
  Badge,
  Card,
  IconButton,
  IconTile,
  SkeletonBar,
  Touchable,
  useIsLargeText,
} from '../ui';

const MIN_WIDTH_WITH_ICON = 375;

interface Props {
  formRef: FormRef;
  nowMs: number;
  /** False while offline or after a failed refresh, when a missing count will not arrive. */
  canLoadCount: boolean;
  onOpenForm: (formId: string) => void;
  onOpenMenu: (formId: string) => void;
}

export const FormRow = memo(function FormRowContent({
  formRef,
  nowMs,
  canLoadCount,
  onOpenForm,
  onOpenMenu,
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { formId, isQuiz, isUnavailable, editedAtMs, addedAtMs } = formRef;
  const title = getDisplayTitle(formRef);
  const badge = getStatusBadge(formRef);
  const detail = isUnavailable
    ? 'Deleted or no longer shared'
    : formatRelativeTime(editedAtMs ?? addedAtMs, nowMs);
  const responseCount = isUnavailable ? null : formRef.responseCount;
  const newCount = countNewResponses(formRef);
  const countText =
    responseCount === null
      ? null
      : formatResponseCounts(responseCount, newCount);
  const isCountExpected =
    responseCount !== null || (canLoadCount && !isUnavailable);
  const hasCountColumn = isCountExpected && !isLargeText;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, badge.label, detail, countText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => (isUnavailable ? onOpenMenu : onOpenForm)(formId)}
        onLongPress={() => onOpenMenu(formId)}
        style={styles.button}
      >
        {width / fontScale >= MIN_WIDTH_WITH_ICON && (
          <IconTile
            icon={isQuiz ? GraduationCap : FileText}
            tone={isUnavailable ? 'neutral' : 'primary'}
            size={44}
          />
        )}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText
              variant="bodyStrong"
              color={isUnavailable ? 'mutedForeground' : 'foreground'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {hasCountColumn && <CountFigure responseCount={responseCount} />}
          </View>
          <View style={styles.statusLine}>
            <Badge {...badge} />
            <AppText variant="caption" color="mutedForeground">
              {detail}
            </AppText>
            {hasCountColumn && (
              <View style={styles.countCaption}>
                <CountCaption
                  responseCount={responseCount}
                  newCount={newCount}
                />
              </View>
            )}
          </View>
          {isLargeText && countText !== null && (
            <AppText variant="captionStrong">{countText}</AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`More actions for ${title}`}
          color="mutedForeground"
          onPress={() => onOpenMenu(formId)}
        />
      </View>
    </Card>
  );
});

interface CountProps {
  /** Null while loading. */
  responseCount: number | null;
}

function CountFigure({ responseCount }: CountProps): ReactNode {
  return responseCount === null ? (
    <SkeletonBar width={24} height={16} />
  ) : (
    <AppText variant="headline" isTabular>
      {formatNumber(responseCount)}
    </AppText>
  );
}

function CountCaption({
  responseCount,
  newCount,
}: CountProps & { newCount: number }): ReactNode {
  if (responseCount === null) {
    return <SkeletonBar width={48} height={10} />;
  }
  return newCount > 0 ? (
    <AppText variant="captionStrong" color="primaryText" isTabular>
      {formatNumber(newCount)} new
    </AppText>
  ) : (
    <AppText variant="footnote" color="mutedForeground">
      {responseCount === 1 ? 'response' : 'responses'}
    </AppText>
  );
}

function formatResponseCounts(count: number, newCount: number): string {
  const total = formatCount(count, 'response');
  return newCount > 0 ? `${total}, ${formatNumber(newCount)} new` : total;
}

function getStatusBadge(formRef: FormRef): { label: string; tone: Tone } {
  if (formRef.isUnavailable) {
    return { label: 'Unavailable', tone: 'error' };
  }
  switch (formRef.publishState) {
    case 'unpublished':
      return { label: 'Not published', tone: 'warning' };
    // Google does not report whether a legacy form accepts responses.
    case 'legacy':
      return { label: 'Older form', tone: 'neutral' };
    case 'published':
      return formRef.acceptingResponses
        ? { label: 'Accepting', tone: 'primary' }
        : { label: 'Closed', tone: 'neutral' };
  }
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginTop: spacing.sm,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  title: { flex: 1, paddingVertical: 1, textAlign: 'left' },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  countCaption: { marginLeft: 'auto' },
  menuButton: { marginLeft: -spacing.sm },
});
