import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MapScreen } from '../screens/field/MapScreen';
import { ParcelListScreen } from '../screens/field/ParcelListScreen';
import { MoreScreen } from '../screens/projects/MoreScreen';
import { useMember } from '../stores/useSession';
import type { ProjectTabParamList, RootScreenProps } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<ProjectTabParamList>();

export function ProjectTabs({ route }: RootScreenProps<'Project'>): ReactElement {
  const { role } = useMember();
  const params = { projectId: route.params.projectId };
  return (
    // Back leaves the project from any tab, as the header's arrow does.
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} initialParams={params} />
      {role !== 'collaborator' && (
        <Tab.Screen name="List" component={ParcelListScreen} initialParams={params} />
      )}
      <Tab.Screen name="Dashboard" component={DashboardScreen} initialParams={params} />
      <Tab.Screen name="More" component={MoreScreen} initialParams={params} />
    </Tab.Navigator>
  );
}
