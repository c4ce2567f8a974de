import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme';

export function Mark({
  size,
  background = 'primary',
}: {
  size: number;
  background?: ColorName;
}) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={20}
        fill={colors[background]}
      />
      <Path
        d="M35.5,43l11,11l-11,11M49,43l11,11l-11,11M62.5,43l11,11l-11,11"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
