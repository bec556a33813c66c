import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function ProjectUnavailableScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useNavigation<RootScreenProps<'Project'>['navigation']>();
  const showProjectList = (): void => navigation.popTo('ProjectList');

  return (
    <Screen
      header={<Header title={t('list.title')} onBack={showProjectList} />}
      footer={<Button label={t('unavailable.action')} onPress={showProjectList} />}
    >
      <EmptyState
        illustration="map"
        badge="error"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </Screen>
  );
}
