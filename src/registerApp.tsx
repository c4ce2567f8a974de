import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { App } from '../App';
import appConfig from '../app.json';
import type { Services } from './services/types';

export function registerApp(services: Services): void {
  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
