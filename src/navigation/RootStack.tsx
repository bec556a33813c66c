import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { hasTeamAccess } from '../domain/membership';
import { AssignmentScreen } from '../screens/assignment/AssignmentScreen';
import { AccountScreen } from '../screens/auth/AccountScreen';
import { CreateTeamScreen } from '../screens/auth/CreateTeamScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { NoTeamScreen } from '../screens/auth/NoTeamScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { OutboxScreen } from '../screens/messages/OutboxScreen';
import { TemplatesScreen } from '../screens/messages/TemplatesScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { ProjectSetupScreen } from '../screens/projects/ProjectSetupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import type { Member } from '../types/session';
import { ProjectTabs } from './ProjectTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// On iOS 26 a swipe anywhere goes back, which would take over the list's swipe and the lasso.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A route that the member may not use is not registered, so nothing can navigate to it. */
function renderRoutes(member: Member | null): ReactElement {
  if (!member) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </>
    );
  }
  if (!hasTeamAccess(member)) {
    return (
      <>
        <Stack.Screen name="NoTeam" component={NoTeamScreen} />
        <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </>
    );
  }
  return (
    <>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen
        name="Project"
        component={ProjectTabs}
        getId={({ params }) => params.projectId}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      {member.role !== 'collaborator' && <Stack.Screen name="Outbox" component={OutboxScreen} />}
      {member.role === 'admin' && (
        <>
          <Stack.Screen name="ProjectSetup" component={ProjectSetupScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Assignment" component={AssignmentScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
        </>
      )}
    </>
  );
}

type RootStackProps = { member: Member | null };

export function RootStack({ member }: RootStackProps): ReactElement {
  return <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{renderRoutes(member)}</Stack.Navigator>;
}
