import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useGetPlanQuery } from '../api/plan';
import { useGetResumeQuery } from '../api/resume';
import { AnswersScreen } from '../screens/answers/AnswersScreen';
import { useFillSessionSync } from '../screens/apply/useFillSessionSync';
import { ApplyForMeScreen } from '../screens/applyForMe/ApplyForMeScreen';
import { useBatchSync } from '../screens/applyForMe/useBatchSync';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { useQueueSync } from '../screens/queue/useQueueSync';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

/** A separate component, so that its updates do not render the navigator again. */
function BackgroundSync() {
  useGetPlanQuery();
  useGetResumeQuery();
  useQueueSync();
  useBatchSync();
  useFillSessionSync();
  return null;
}

export function TabNavigator() {
  return (
    <>
      <BackgroundSync />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Jobs" component={JobsScreen} />
        <Tab.Screen name="Queue" component={QueueScreen} />
        <Tab.Screen name="ApplyForMe" component={ApplyForMeScreen} />
        {/* Mounted at launch, so that the answers are cached before the device goes offline. */}
        <Tab.Screen
          name="Answers"
          component={AnswersScreen}
          options={{ lazy: false }}
        />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
