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
import { AppText, Badge, Card, IconButton, IconTile, Touchable } from '../ui';

const MIN_WIDTH_WITH_ICON = 360;

interface Props {
  formRef: FormRef;
  nowMs: number;
  onOpenForm: (formId: string) => void;
  onOpenMenu: (formId: string) => void;
}

export const FormRow = memo(function FormRowContent({
  formRef,
  nowMs,
  onOpenForm,
  onOpenMenu,
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { formId, isQuiz, isUnavailable, editedAtMs, addedAtMs } = formRef;
  const title = getDisplayTitle(formRef);
  const badge = getStatusBadge(formRef);
  const detail = isUnavailable
    ? 'Deleted or no longer shared'
    : formatRelativeTime(editedAtMs ?? addedAtMs, nowMs);
  const responseCount = isUnavailable ? null : formRef.responseCount;
  const newCount = countNewResponses(formRef);
  const labelParts = [title, badge.label, detail];
  if (responseCount !== null) {
    labelParts.push(formatResponseCounts(responseCount, newCount));
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.join(', ')}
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
          <AppText
            variant="bodyStrong"
            color={isUnavailable ? 'mutedForeground' : 'foreground'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          <View style={styles.status}>
            <Badge {...badge} />
            <AppText variant="caption" color="mutedForeground">
              {detail}
            </AppText>
          </View>
        </View>
        {responseCount !== null && (
          <ResponseCount count={responseCount} newCount={newCount} />
        )}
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

function ResponseCount({
  count,
  newCount,
}: {
  count: number;
  newCount: number;
}): ReactNode {
  return (
    <View style={styles.count}>
      <AppText variant="headline" isTabular>
        {formatNumber(count)}
      </AppText>
      {newCount > 0 ? (
        <AppText variant="captionStrong" color="primaryText" isTabular>
          {formatNumber(newCount)} new
        </AppText>
      ) : (
        <AppText variant="footnote" color="mutedForeground">
          {count === 1 ? 'response' : 'responses'}
        </AppText>
      )}
    </View>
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
  text: { flex: 1, gap: 6 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  count: { alignItems: 'flex-end' },
  menuButton: { marginLeft: -spacing.sm },
});
