import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useAppSelector } from '../redux/hooks';
import { navigationRef } from './navigationRef';
import { Stack, screensByStage, welcomeScreen } from './stackScreens';
import { useStage } from './useStage';

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const hasSignedInBefore = useAppSelector(
    state => state.preferences.hasSignedInBefore,
  );
  const stage = useStage();
  useConnectionMonitor();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.screen },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!hasSignedInBefore && welcomeScreen}
        {screensByStage[stage]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
