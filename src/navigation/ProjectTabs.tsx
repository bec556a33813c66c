import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MapScreen } from '../screens/field/MapScreen';
import { ParcelListScreen } from '../screens/field/ParcelListScreen';
import { ParcelScopeProvider } from '../screens/field/ParcelScopeProvider';
import { MoreScreen } from '../screens/projects/MoreScreen';
import { ProjectUnavailableScreen } from '../screens/projects/ProjectUnavailableScreen';
import { useIsProjectUnavailable } from '../screens/projects/useIsProjectUnavailable';
import { useMember } from '../stores/useSession';
import type { ProjectTabParamList, RootScreenProps } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<ProjectTabParamList>();

export function ProjectTabs({ route }: RootScreenProps<'Project'>): ReactElement {
  const { role } = useMember();
  const params = { projectId: route.params.projectId };
  if (useIsProjectUnavailable(params.projectId)) return <ProjectUnavailableScreen />;

  return (
    <ParcelScopeProvider>
      {/* Back leaves the project from any tab, as the header's arrow does. */}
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
    </ParcelScopeProvider>
  );
}
