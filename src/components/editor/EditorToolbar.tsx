import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  contentColumn,
  cornerRadius,
  iconSize,
  spacing,
  useTheme,
} from '../../theme';
import {
  AppText,
  Icon,
  ScreenFooter,
  Touchable,
  type IconComponent,
} from '../ui';
import { AcceptingSwitchRow } from './AcceptingSwitchRow';

const BUTTON_HEIGHT = 52;

interface Props {
  formId: string;
  isReadOnly: boolean;
  onPreview: () => void;
  onShare: () => void;
  onAdd: () => void;
  onCollect: () => void;
  onOpenResponses: () => void;
}

export function EditorToolbar({
  formId,
  isReadOnly,
  onPreview,
  onShare,
  onAdd,
  onCollect,
  onOpenResponses,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenFooter contentStyle={styles.toolbar}>
      <AcceptingSwitchRow formId={formId} isDisabled={isReadOnly} />
      <View style={styles.buttons}>
        <ToolbarButton icon={Eye} label="Preview" onPress={onPreview} />
        <ToolbarButton icon={Share} label="Share" onPress={onShare} />
        <Touchable
          aria-label="Add"
          disabled={isReadOnly}
          onPress={onAdd}
          style={styles.button}
        >
          <View style={[styles.addCircle, { backgroundColor: colors.primary }]}>
            <Icon icon={Plus} size={26} color="onPrimary" />
          </View>
        </Touchable>
        <ToolbarButton
          icon={TabletSmartphone}
          label="Collect"
          onPress={onCollect}
        />
        <ToolbarButton
          icon={ChartColumn}
          label="Responses"
          onPress={onOpenResponses}
        />
      </View>
    </ScreenFooter>
  );
}

interface ButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ToolbarButton({ icon, label, onPress }: ButtonProps): ReactNode {
  function handlePress(): void {
    // Saves a title or description that is being typed.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.button}>
      <Icon icon={icon} size={iconSize.large} />
      <AppText
        variant="footnote"
        color="mutedForeground"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: {
    ...contentColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  addCircle: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
});
