import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemTitle } from '../../editor/itemNames';
import type { Item } from '../../forms/types';
import { useStoreSelector } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { getImageKey } from '../../runner/FormImageCache';
import { MIN_TOUCH_TARGET, spacing, typography, useTheme } from '../../theme';
import { AppText, Card, FieldError, TextButton } from '../ui';
import { AnswerInput } from './AnswerInput';
import { FormImage } from './FormImage';

const BORDER_WIDTH = 1;

export const QuestionCard = memo(function QuestionCardContent({
  field,
}: {
  field: InputField;
}): ReactNode {
  const { colors } = useTheme();
  const error = useStoreSelector(field, state => state.error);
  const { item } = field;
  const label = getItemTitle(item);
  const isTyped = ['short', 'paragraph'].includes(item.question.type);
  const isClearable = !item.required && !isTyped;
  const canClear = useStoreSelector(
    field,
    () => isClearable && field.hasInput(),
  );
  const borderColor = error ? colors.errorText : colors.transparent;
  return (
    <Card style={[styles.questionCard, { borderColor }]}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          aria-label={item.required ? `${label}, required` : label}
          variant="headline"
          style={styles.title}
        >
          {label}
          {item.required && (
            <AppText variant="headline" color="errorText">
              {'\u00a0*'}
            </AppText>
          )}
        </AppText>
        {isClearable && (
          // The slot is always laid out, so that answering does not rewrap the title.
          <View style={styles.clearButton}>
            {canClear && (
              <TextButton
                label="Clear"
                accessibleName={`Clear answer to ${label}`}
                variant="captionStrong"
                color="mutedForeground"
                onPress={() => field.clearAnswer()}
              />
            )}
          </View>
        )}
      </View>
      <FieldError message={error} />
      <ItemDetails item={item} />
      <View style={styles.input}>
        <AnswerInput field={field} label={label} />
      </View>
    </Card>
  );
});

/** An item that takes no answer here: text, an image, or one that only Google's page can show. */
export function ContentCard({ item }: { item: Item }): ReactNode {
  return (
    <Card>
      {item.title ? (
        <AppText role="heading" variant="headline">
          {item.title}
        </AppText>
      ) : null}
      <ItemDetails item={item} />
      {item.kind === 'unsupported' && (
        <AppText variant="caption" color="mutedForeground">
          {item.unsupportedType === 'video'
            ? 'This video plays only in the form’s web version.'
            : 'This part appears only in the form’s web version.'}
        </AppText>
      )}
    </Card>
  );
}

function ItemDetails({ item }: { item: Item }): ReactNode {
  return (
    <>
      {item.description ? (
        <AppText color="mutedForeground">{item.description}</AppText>
      ) : null}
      {'image' in item && item.image && (
        <FormImage imageKey={getImageKey(item.itemId)} image={item.image} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  questionCard: {
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  clearButton: {
    minWidth: MIN_TOUCH_TARGET,
    marginVertical: (typography.headline.lineHeight - MIN_TOUCH_TARGET) / 2,
    marginRight: -spacing.xs,
  },
  input: { paddingTop: spacing.xs },
});
