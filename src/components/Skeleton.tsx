import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { radius, spacing, type ColorName } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radius.button,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}

/** Pulses its skeletons together and announces them as one loading element. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRow() {
  return (
    <Row gap="md">
      <Skeleton width={44} height={44} />
      <Column flex gap="sm">
        <Skeleton width="75%" height={14} />
        <Skeleton width="50%" height={10} />
      </Column>
    </Row>
  );
}

/** `children` replaces the avatar and two lines at the top of each card. */
export function SkeletonCards({
  count = 4,
  children = <SkeletonRow />,
}: PropsWithChildren<{ count?: number }>) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          {children}
          <Row>
            <Skeleton width={64} height={22} />
            <Skeleton width={52} height={22} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonRows({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      <Card gap="xl">
        {Array.from({ length: count }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

export function Spinner({ color = 'link' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
