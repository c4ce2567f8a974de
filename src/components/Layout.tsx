import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing, type SpacingName } from '../theme';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  flex?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  flex,
  style,
  ...props
}: Props) {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        flex && styles.flex,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
