import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../services/api/apiError';
import type { ProjectParcelsState } from '../../services/sync/projectParcels';
import { useMember } from '../../stores/useSession';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SkeletonCards } from '../SkeletonCards';
import { DownloadProgress } from './DownloadProgress';

type NoParcelsStateProps = { projectId: string; parcels: ProjectParcelsState };

/** Says why a project has no parcels on this phone, and what to do next. */
export function NoParcelsState({ projectId, parcels }: NoParcelsStateProps): ReactElement {
  const { t } = useTranslation(['field', 'common', 'projects']);
  const navigation = useNavigation();
  const { role } = useMember();
  const engine = useSyncEngine();
  const { loadState, error } = parcels;
  const retry = (): void => void engine.pullParcels(projectId);

  if (loadState === 'loading') return <SkeletonCards />;
  if (loadState === 'downloading') {
    return (
      <DownloadProgress downloaded={parcels.downloadedCount} total={parcels.downloadTotalCount} />
    );
  }
  if (loadState === 'notFound') {
    const onPress = (): void => navigation.dispatch(StackActions.popTo('ProjectList'));
    return (
      <EmptyState
        illustration="map"
        badge="error"
        title={t('projects:unavailable.title')}
        message={t('projects:unavailable.message')}
        action={{ label: t('projects:unavailable.action'), onPress }}
      />
    );
  }
  if (loadState === 'failed') {
    if (!isConnectionError(error)) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        illustration="offline"
        title={t('states.notOnDeviceTitle')}
        message={t('states.notOnDeviceMessage')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }

  const importParcels = {
    label: t('states.importParcels'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('Import', { projectId }),
  } as const;
  return (
    <EmptyState
      illustration="map"
      title={t('states.noParcelsTitle')}
      message={t(role === 'admin' ? 'states.noParcelsAdmin' : 'states.noParcelsMember')}
      action={role === 'admin' ? importParcels : undefined}
    />
  );
}
