import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { getMembershipKey } from '../domain/membership';
import { MemberContext, useSession } from '../stores/useSession';
import { useTheme } from '../theme';
import { RootStack } from './RootStack';

type AppNavigatorProps = { initialState?: InitialState };

export function AppNavigator({ initialState }: AppNavigatorProps): ReactElement {
  const { member } = useSession();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );
  // The key discards every screen, and its state, when the member or the team changes.
  const membershipKey = getMembershipKey(member);
  const [initialMembershipKey] = useState(membershipKey);

  return (
    <MemberContext value={member}>
      <NavigationContainer
        key={membershipKey}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        initialState={membershipKey === initialMembershipKey ? initialState : undefined}
      >
        <RootStack member={member} />
      </NavigationContainer>
    </MemberContext>
  );
}
