import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  contentColumn,
  cornerRadius,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ScrollColumn } from './ScrollColumn';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconCircle({
  icon,
  tone = 'primary',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} size={36} color={text} />
    </View>
  );
}

interface Props extends IconCircleProps {
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, error or thank-you state, centered in the space that it is given. */
export function StatusView({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="mutedForeground" isCentered style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

/** A StatusView that fills a screen, and scrolls when large text does not fit. */
export function ScrollingStatusView(props: Props): ReactNode {
  return (
    <ScrollColumn contentContainerStyle={styles.scrollContent}>
      <StatusView {...props} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingHorizontal: 0 },
  container: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
  text: { gap: spacing.sm },
  message: { alignSelf: 'center', width: '100%', maxWidth: 320 },
});
