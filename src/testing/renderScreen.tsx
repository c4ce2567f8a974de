import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../context/AppProviders';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { navigationRef } from '../navigation/navigationRef';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/types';
import { createTestStore, type TestStoreOptions } from './testStore';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

const Stack = createNativeStackNavigator();

function ConnectionMonitor() {
  useConnectionMonitor();
  return null;
}

export function renderWithProviders(
  element: ReactElement,
  { services, store }: { services: Services; store: AppStore },
) {
  return renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders services={services} store={store}>
        {element}
      </AppProviders>
    </SafeAreaProvider>,
  );
}

/** Renders one screen. Its attempts to open another route are recorded in `navigationActions`. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  { params, ...storeOptions }: TestStoreOptions & { params?: object } = {},
) {
  const context = await createTestStore(storeOptions);
  const navigationActions: { type: string; name?: string; params?: object }[] =
    [];
  await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      onUnhandledAction={({ type, payload }) =>
        navigationActions.push({ type, ...payload })
      }
    >
      <ConnectionMonitor />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="ScreenUnderTest"
          component={component as ComponentType}
          initialParams={params}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    context,
  );
  return { ...context, navigationActions };
}
