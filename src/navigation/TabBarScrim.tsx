import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

/** Fades out the content that scrolls behind the tab bar, so that no text shows below it. */
export function TabBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.screen} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors.screen} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
