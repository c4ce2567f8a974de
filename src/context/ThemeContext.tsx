import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { darkColors, lightColors, type Colors } from '../theme';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
