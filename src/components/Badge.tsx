import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, trailingIcon }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={13} color={foreground} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
