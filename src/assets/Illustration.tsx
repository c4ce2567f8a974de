import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import {
  DocumentPage,
  Glyph,
  ListingCard,
  RoundBadge,
} from './illustrationParts';

const WIDTH = 220;
const HEIGHT = 168;
// On a short screen, the full size would push an empty state's button out of view.
const SHORT_SCREEN_HEIGHT = 740;
const COMPACT_WIDTH = 140;

const SCENES = {
  jobs: (
    <>
      <ListingCard x={24} y={26} angle={-3} glyph="briefcase" />
      <ListingCard x={34} y={84} angle={2} glyph="briefcase" tone="success" />
      <RoundBadge x={176} y={130} glyph="search" />
    </>
  ),
  matches: (
    <>
      <DocumentPage x={36} y={16} angle={-7} />
      <ListingCard x={52} y={92} angle={3} glyph="sparkle" tone="ai" />
      <Glyph x={162} y={50} glyph="sparkle" color="ai" scale={2.2} />
      <Glyph x={186} y={28} glyph="sparkle" color="ai" />
    </>
  ),
  queue: (
    <>
      <ListingCard x={26} y={28} angle={-4} glyph="bolt" />
      <ListingCard x={38} y={84} angle={3} glyph="check" tone="success" />
    </>
  ),
  batch: (
    <>
      <ListingCard x={48} y={12} glyph="check" tone="success" />
      <ListingCard x={32} y={58} glyph="check" tone="success" />
      <ListingCard x={16} y={104} glyph="bolt" />
      <RoundBadge x={178} y={130} glyph="chevrons" />
    </>
  ),
  answers: (
    <>
      <ListingCard x={16} y={28} glyph="question" tone="warning" />
      <ListingCard x={48} y={88} glyph="check" />
    </>
  ),
  resume: (
    <>
      <DocumentPage x={62} y={22} angle={-4} />
      <RoundBadge x={158} y={126} glyph="upload" />
    </>
  ),
  done: (
    <>
      <DocumentPage x={62} y={22} angle={4} />
      <RoundBadge x={156} y={128} glyph="check" tone="success" />
    </>
  ),
  error: (
    <>
      <ListingCard x={26} y={30} angle={-7} glyph="briefcase" tone="neutral" />
      <ListingCard x={34} y={88} angle={6} glyph="question" tone="neutral" />
      <RoundBadge x={174} y={46} glyph="alert" tone="error" />
    </>
  ),
};

export type IllustrationName = keyof typeof SCENES;

export function Illustration({ name }: { name: IllustrationName }) {
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const width = isShortScreen ? COMPACT_WIDTH : WIDTH;
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * HEIGHT) / WIDTH}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={82}
          fill={name === 'matches' ? colors.aiTint : colors.linkTint}
        />
        {SCENES[name]}
      </Svg>
    </View>
  );
}
