import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import type { RespondentOrder } from '../../responses/respondents';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, TextButton } from '../ui';
import { ChoiceSheet } from './ChoiceSheet';

const ORDER_LABELS: Record<RespondentOrder, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  name: 'Name A–Z',
  highest: 'Highest score',
  lowest: 'Lowest score',
};
const SURVEY_ORDERS = ['newest', 'oldest', 'name'] as const;
const QUIZ_ORDERS = [...SURVEY_ORDERS, 'highest', 'lowest'] as const;

interface Props {
  respondentCount: number;
  order: RespondentOrder;
  onChangeOrder: (order: RespondentOrder) => void;
}

export function RespondentListHeader({
  respondentCount,
  order,
  onChangeOrder,
}: Props): ReactNode {
  const { form } = useResponseView();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="groupLabel" color="mutedForeground">
          {formatCount(respondentCount, 'response')}
        </AppText>
        <TextButton
          label={ORDER_LABELS[order]}
          accessibleName={`Sort by: ${ORDER_LABELS[order]}`}
          icon={ArrowUpDown}
          variant="captionStrong"
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        />
      </View>
      <ChoiceSheet
        isOpen={isOpen}
        title="Sort by"
        options={form.isQuiz ? QUIZ_ORDERS : SURVEY_ORDERS}
        selectedOption={order}
        getLabel={option => ORDER_LABELS[option]}
        onSelect={onChangeOrder}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    // The button's touch target already spaces the row from the list.
    marginBottom: -spacing.sm,
  },
});
