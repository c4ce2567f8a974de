import { View, type ViewProps } from 'react-native';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import {
  radius,
  shadows,
  spacing,
  tones,
  type SpacingName,
  type Tone,
} from '../theme';
import { Touchable } from './Touchable';

const CARD_PADDING = 14;

interface Props extends ViewProps {
  /** A flat tinted panel. `inset` is the gray panel inside a card or sheet. */
  tone?: Tone | 'inset';
  gap?: SpacingName;
  onPress?: () => void;
}

export function Card({ tone, gap = 'sm', onPress, style, ...props }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint =
    tone && (tone === 'inset' ? colors.screen : colors[tones[tone].background]);
  const cardStyle = [
    styles.card,
    tint ? { backgroundColor: tint } : styles.raised,
    { gap: spacing[gap] },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: CARD_PADDING, borderRadius: radius.card },
  raised: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
