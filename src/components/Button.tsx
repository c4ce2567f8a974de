import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant =
  'primary' | 'outline' | 'tinted' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  Variant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'link', background: 'card' },
  tinted: { foreground: 'link', background: 'linkTint' },
  text: { foreground: 'link' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerText: { foreground: 'error' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the remaining width of a row. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const labelColor = disabled ? 'secondaryText' : foreground;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, flex && styles.flex, style]}
    >
      <View
        style={[
          styles.content,
          background && [
            styles[size],
            { backgroundColor: colors[disabled ? 'inset' : background] },
          ],
          flex && styles.flexContent,
          variant === 'outline' && [
            styles.outline,
            { borderColor: disabled ? colors.inset : colors.link },
          ],
        ]}
      >
        {loading && (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        )}
        {icon && !loading && <Icon name={icon} size={18} color={labelColor} />}
        <Text
          variant={size === 'large' ? 'label' : 'control'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  size = 24,
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, styles.icon, style]}
    >
      <Icon
        name={icon}
        size={size}
        color={disabled ? 'controlOutline' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  flex: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
  },
  large: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  medium: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  small: { minHeight: 36, paddingHorizontal: spacing.md },
  flexContent: { paddingHorizontal: spacing.sm },
  outline: { borderWidth: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center' },
});
