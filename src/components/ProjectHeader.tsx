import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header } from './Header';

type ProjectHeaderProps = {
  projectId: string;
  /** Defaults to the project's season and spray dates. */
  subtitle?: string;
};

export function ProjectHeader({ subtitle }: ProjectHeaderProps): ReactElement {
  const navigation = useNavigation();
  return <Header title="" subtitle={subtitle} onBack={navigation.goBack} />;
}
