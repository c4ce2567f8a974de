import { configure } from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// The bottom sheet library passes dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 20_000 });
