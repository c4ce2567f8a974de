import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useGetProfileQuery } from '../api/profile';
import { useTheme } from '../context/ThemeContext';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useAppSelector } from '../redux/hooks';
import { navigationRef } from './navigationRef';
import { Stack, screensByStage, type Stage } from './stackScreens';

function useStage(): Stage {
  const { token } = useAppSelector(state => state.session);
  useGetProfileQuery(undefined, { skip: !token });
  return token ? 'main' : 'signedOut';
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screensByStage[stage]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
