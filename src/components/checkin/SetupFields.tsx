import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { guessComingValues, listOptionValues } from '../../checkin/setup';
import type { SetupDraft } from '../../hooks/useSetupDraft';
import type { AnswerField } from '../../responses/answerFields';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { OptionPicker } from '../runner/OptionPicker';
import { AppText } from '../ui';
import { FieldPicker } from './FieldPicker';

const DETAIL_LABELS = ['First detail', 'Second detail'];

export function NameFields({
  fields,
  setup,
  hasEmails,
  onChange,
}: SetupDraft): ReactNode {
  return (
    <View style={styles.group}>
      <AppText variant="bodyStrong">Guest’s name</AppText>
      <FieldPicker
        label="Guest’s name"
        fields={fields}
        noneLabel={hasEmails ? 'Their email address' : undefined}
        questionId={setup.nameQuestionId}
        onSelect={field =>
          onChange({ nameQuestionId: field?.questionId ?? null })
        }
      />
    </View>
  );
}

export function DetailFields({
  fields,
  setup,
  onChange,
}: SetupDraft): ReactNode {
  const questionIds = setup.detailQuestionIds;

  function selectDetail(index: number, field: AnswerField | null): void {
    const updatedIds = [...questionIds];
    updatedIds.splice(index, 1, ...(field ? [field.questionId] : []));
    onChange({ detailQuestionIds: [...new Set(updatedIds)] });
  }

  return (
    <View style={styles.group}>
      <AppText variant="bodyStrong">Details below the name</AppText>
      {DETAIL_LABELS.map((label, index) => (
        <FieldPicker
          key={label}
          label={label}
          fields={fields}
          noneLabel="None"
          questionId={questionIds[index]}
          onSelect={field => selectDetail(index, field)}
        />
      ))}
    </View>
  );
}

export function ComingFields({
  fields,
  setup: { coming },
  comingCount,
  responseCount,
  onChange,
}: SetupDraft): ReactNode {
  const comingField = fields.find(
    field => field.questionId === coming?.questionId,
  );

  function selectQuestion(field: AnswerField | null): void {
    if (field !== comingField) {
      onChange({
        coming: field && {
          questionId: field.questionId,
          values: guessComingValues(field),
        },
      });
    }
  }

  return (
    <View style={styles.group}>
      <AppText variant="bodyStrong">Who’s coming</AppText>
      <FieldPicker
        label="Who’s coming"
        fields={fields.filter(
          field => field === comingField || listOptionValues(field).length > 0,
        )}
        noneLabel="Everyone who responded"
        questionId={coming?.questionId}
        onSelect={selectQuestion}
      />
      {coming && (
        <>
          <AppText variant="caption" color="mutedForeground">
            Expect the people who answered
          </AppText>
          <OptionPicker
            label="Answers that mean coming"
            // A chosen answer stays listed after its option is renamed, since responses keep it.
            options={[
              ...new Set([...listOptionValues(comingField), ...coming.values]),
            ]}
            selectedValues={coming.values}
            isMultiple
            onSelect={value =>
              onChange({
                coming: {
                  ...coming,
                  values: toggleValue(coming.values, value),
                },
              })
            }
          />
        </>
      )}
      <AppText variant="captionStrong" color="primaryText">
        {`${formatCount(comingCount, 'guest')} from ${formatCount(responseCount, 'response')}`}
      </AppText>
    </View>
  );
}

function toggleValue(values: readonly string[], value: string): string[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
