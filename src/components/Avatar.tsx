import type { PropsWithChildren } from 'react';
import { useTheme } from '../context/ThemeContext';
import { tones, type Tone } from '../theme';
import { getInitials } from '../utils/text';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'warning', 'ai', 'success', 'error'];

function Tile({
  tone,
  size,
  children,
}: PropsWithChildren<{ tone: Tone; size: number }>) {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: colors[tones[tone].background],
      }}
    >
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 38,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon
        name={icon}
        size={Math.round(size * 0.53)}
        color={tones[tone].foreground}
      />
    </Tile>
  );
}

/** The company's initials, in a color that depends only on `name`. */
export function CompanyAvatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}) {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length];
  return (
    <Tile tone={tone} size={size}>
      <Text
        weight="bold"
        color={tones[tone].foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
