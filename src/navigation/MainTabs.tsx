import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import AlertsScreen from '../alerts/screens/AlertsScreen';
import { useAlertBadge } from '../alerts/useOpenAlertCounts';
import { usePermission } from '../auth/useCurrentUser';
import HistoryScreen from '../history/screens/HistoryScreen';
import { usePushMessages } from '../notification/push/usePushMessages';
import { useNotificationRouter } from '../notification/useNotificationRouter';
import { usePermissionRequest } from '../notification/usePermissionRequest';
import OverviewScreen from '../overview/screens/OverviewScreen';
import MoreScreen from '../settings/screens/MoreScreen';
import { useLayout } from '../theme';
import TodayScreen from '../today/screens/TodayScreen';
import type { MainTabParamList } from '../types/navigation';
import TabBar from './TabBar';
import TabInsets from './TabInsets';

const Tab = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreenLayout = ({ children }: { children: ReactNode }) => (
  <TabInsets>{children}</TabInsets>
);

const MainTabs = () => {
  const { isTablet } = useLayout();
  const alertBadge = useAlertBadge();
  const canViewDashboard = usePermission('viewDashboard');
  usePermissionRequest();
  useNotificationRouter();
  usePushMessages();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarBadge: alertBadge }}
      />
      {canViewDashboard && (
        <Tab.Screen name="Overview" component={OverviewScreen} />
      )}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
};

export default MainTabs;
