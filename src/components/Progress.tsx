import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { radius, type ColorName } from '../theme';

const RING_STROKE_WIDTH = 9;

interface Props {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
}

function convertToPercent(progress: number): number {
  return Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
}

function buildAccessibilityProps(label: string, percent: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'inset',
}: Props) {
  const { colors } = useTheme();
  const percent = convertToPercent(progress);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const),
  }));
  return (
    <View
      {...buildAccessibilityProps(accessibilityLabel, percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'inset',
  size = 92,
  children,
}: PropsWithChildren<Props & { size?: number }>) {
  const { colors } = useTheme();
  const percent = convertToPercent(progress);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    strokeWidth: RING_STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...buildAccessibilityProps(accessibilityLabel, percent)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${(circumference * percent) / 100} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.ringContent]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  ringContent: { alignItems: 'center', justifyContent: 'center' },
});
