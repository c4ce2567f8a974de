import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import {
  fonts,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

export const MAX_FONT_SCALE = 2;
/** For a label in a row that can neither wrap nor scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  flex,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        styles.text,
        flex && styles.flex,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  flex: { flex: 1 },
});
