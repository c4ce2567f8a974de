import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { plain: 'text', selected: 'link', ai: 'ai' } as const;

interface Props {
  label: string;
  icon?: IconName;
  tone?: 'ai';
  /** When defined, the chip is a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  /** Shows a cross; pressing anywhere on the chip removes it. */
  onRemove?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  tone,
  selected,
  onPress,
  onRemove,
  disabled,
  accessibilityLabel,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = tone ?? (selected || onRemove ? 'selected' : 'plain');
  const color = disabled ? 'secondaryText' : LABEL_COLORS[appearance];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={
        accessibilityLabel ??
        (onRemove ? t('common.removeItem', { name: label }) : label)
      }
      aria-checked={selected}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.chip, styles[appearance], disabled && styles.disabled]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="control"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {onRemove && <Icon name="close" size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { borderColor: colors.border, backgroundColor: colors.card },
  selected: { borderColor: colors.link, backgroundColor: colors.linkTint },
  ai: { borderColor: colors.aiTint, backgroundColor: colors.aiTint },
  disabled: { borderColor: colors.inset, backgroundColor: colors.inset },
  label: { flexShrink: 1 },
}));
