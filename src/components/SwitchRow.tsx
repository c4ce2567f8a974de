import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 20;

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_SIZE : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex>
        <Text color={disabled ? 'secondaryText' : 'text'}>{label}</Text>
        {!!description && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && !disabled && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
