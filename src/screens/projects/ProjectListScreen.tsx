import type { ReactElement } from 'react';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function ProjectListScreen({
  navigation,
  route,
}: RootScreenProps<'ProjectList'>): ReactElement {
  return <Screen header={<Header title={route.name} onBack={navigation.goBack} />} />;
}
