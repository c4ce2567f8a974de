import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { tones, type ColorName, type Tone } from '../theme';

/** Stroked paths, about 14 units wide, centered on the origin. */
const GLYPH_PATHS = {
  alert: 'M0-6v7M0 5.5v.5',
  bolt: 'M1.5-7L-4 1h3.5l-1 6L4-1H.5z',
  briefcase: 'M-6-3H6v9H-6zM-2.5-3v-3h5v3',
  check: 'M-5.5 0.5l4 4L6-4',
  chevrons: 'M-7-4l4 4-4 4M-2-4l4 4-4 4M3-4l4 4-4 4',
  question: 'M-3.5-3a3.5 3.5 0 1 1 5 3Q0 .8 0 2.5M0 6v.3',
  search: 'M-6-1.5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0M2 2l4 4',
  sparkle: 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z',
  upload: 'M0 6V-6M-5-1l5-5 5 5',
};

type GlyphName = keyof typeof GLYPH_PATHS;

interface Position {
  x: number;
  y: number;
}

type PartProps = Position & { glyph: GlyphName; tone?: Tone };

export function Glyph({
  x,
  y,
  glyph,
  color,
  scale = 1,
}: Position & { glyph: GlyphName; color: ColorName; scale?: number }) {
  const { colors } = useTheme();
  const isFilled = glyph === 'bolt' || glyph === 'sparkle';
  return (
    <Path
      d={GLYPH_PATHS[glyph]}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={isFilled ? colors[color] : 'none'}
      stroke={colors[color]}
      strokeWidth={isFilled ? 1 : 2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function ListingCard({
  x,
  y,
  glyph,
  tone = 'primary',
  angle = 0,
}: PartProps & { angle?: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle} 78 26)`}>
      <Rect
        width={156}
        height={52}
        rx={13}
        fill={colors.illustrationCard}
        stroke={colors.illustrationLine}
      />
      <Rect
        x={11}
        y={11}
        width={30}
        height={30}
        rx={9}
        fill={colors[tones[tone].background]}
      />
      <Glyph x={26} y={26} glyph={glyph} color={tones[tone].foreground} />
      <Rect
        x={51}
        y={16}
        width={90}
        height={7}
        rx={3.5}
        fill={colors.illustrationLine}
      />
      <Rect
        x={51}
        y={30}
        width={56}
        height={7}
        rx={3.5}
        fill={colors.illustrationLine}
        opacity={0.55}
      />
    </G>
  );
}

export function DocumentPage({
  x,
  y,
  angle = 0,
}: Position & { angle?: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle} 48 60)`}>
      <Rect
        width={96}
        height={120}
        rx={13}
        fill={colors.illustrationCard}
        stroke={colors.illustrationLine}
      />
      <Circle cx={25} cy={26} r={11} fill={colors.linkTint} />
      <Rect x={43} y={18} width={38} height={7} rx={3.5} fill={colors.link} />
      <Rect
        x={43}
        y={30}
        width={26}
        height={6}
        rx={3}
        fill={colors.illustrationLine}
      />
      {[68, 56, 68, 40].map((width, index) => (
        <Rect
          key={index}
          x={14}
          y={52 + index * 14}
          width={width}
          height={6}
          rx={3}
          fill={colors.illustrationLine}
        />
      ))}
    </G>
  );
}

export function RoundBadge({ x, y, glyph, tone = 'primary' }: PartProps) {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={24}
        fill={colors[tones[tone].foreground]}
        stroke={colors.screen}
        strokeWidth={4}
      />
      <Glyph x={x} y={y} glyph={glyph} color="card" scale={1.45} />
    </>
  );
}
