import type { ReactElement } from 'react';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ProjectTabScreenProps } from '../../navigation/routes';

export function DashboardScreen({
  navigation,
  route,
}: ProjectTabScreenProps<'Dashboard'>): ReactElement {
  return <Screen header={<Header title={route.name} onBack={navigation.goBack} />} />;
}
