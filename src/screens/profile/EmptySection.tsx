import { Column, IconTile, Text, type IconName } from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';

export function EmptySection({
  icon,
  title,
}: {
  icon: IconName;
  title: string;
}) {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.outline}>
      <IconTile icon={icon} tone="neutral" size={48} />
      <Text color="secondaryText">{title}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: {
    padding: spacing.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
