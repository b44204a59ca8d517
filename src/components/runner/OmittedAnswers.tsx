import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OmittedAnswer } from '../../runner/restoreAnswers';
import { spacing, useTheme } from '../../theme';
import { AppText, Card, ListItem } from '../ui';

interface Props {
  answers: readonly OmittedAnswer[];
}

export function OmittedAnswerList({ answers }: Props): ReactNode {
  const { colors } = useTheme();
  return answers.map(({ title, values }, index) => (
    <View
      key={index}
      style={[styles.answer, { borderTopColor: colors.separator }]}
    >
      <AppText variant="caption" color="mutedForeground">
        {title ?? 'Removed question'}
      </AppText>
      <AppText selectable>{values.join(', ')}</AppText>
    </View>
  ));
}

export function RejectedAnswersCard({ answers }: Props): ReactNode {
  return (
    answers.length > 0 && (
      <Card>
        <ListItem
          layout="flush"
          icon={TriangleAlert}
          iconTone="warning"
          title="These answers no longer fit"
          detail="The form changed after they were given."
        />
        <OmittedAnswerList answers={answers} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: 2,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
