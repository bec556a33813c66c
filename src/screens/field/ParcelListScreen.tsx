import type { ReactElement } from 'react';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ProjectTabScreenProps } from '../../navigation/routes';

export function ParcelListScreen({
  navigation,
  route,
}: ProjectTabScreenProps<'List'>): ReactElement {
  return <Screen header={<Header title={route.name} onBack={navigation.goBack} />} />;
}
