import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { OwnerPhoneSheet } from '../../components/ownerPhone/OwnerPhoneSheet';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/useProjects';
import { useMember } from '../../stores/useSession';
import { createStyles, useStyles } from '../../theme';
import type { OutgoingMessage } from '../../types/message';
import type { ParcelStatus } from '../../types/parcel';
import { OutboxFilters } from './OutboxFilters';
import { OutboxList } from './OutboxList';
import { useOutbox } from './useOutbox';

export function OutboxScreen({ navigation, route }: RootScreenProps<'Outbox'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const project = useProject(projectId);
  const isAdmin = useMember().role === 'admin';
  const outbox = useOutbox(projectId);
  const [correctedMessage, setCorrectedMessage] = useState<OutgoingMessage | null>(null);

  const openTemplates = (status?: ParcelStatus): void =>
    navigation.navigate('Templates', { projectId, status });
  const adminActions = isAdmin ? { correctPhone: setCorrectedMessage, openTemplates } : undefined;

  function clearFilters(): void {
    outbox.setStateFilter('all');
    outbox.setSearchText('');
  }

  const emptyState = outbox.isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('outbox.noResultsTitle')}
      message={t('outbox.noResultsMessage')}
      action={{ label: t('outbox.noResultsAction'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="message"
      title={t('outbox.emptyTitle')}
      message={t('outbox.emptyMessage')}
      action={isAdmin ? { label: t('outbox.emptyAction'), onPress: openTemplates } : undefined}
    />
  );

  return (
    <Screen
      layout="fill"
      header={
        <Header title={t('outbox.title')} subtitle={project?.name} onBack={navigation.goBack} />
      }
    >
      <OutboxFilters outbox={outbox} />
      {outbox.query.data?.length ? (
        <OutboxList
          key={outbox.stateFilter}
          projectId={projectId}
          outbox={outbox}
          adminActions={adminActions}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
          <QueryState query={outbox.query}>{() => emptyState}</QueryState>
        </ScrollView>
      )}
      {correctedMessage && (
        <OwnerPhoneSheet
          isVisible
          projectId={projectId}
          parcel={{ id: correctedMessage.parcelId, ...correctedMessage.parcel }}
          message={correctedMessage}
          onClose={() => setCorrectedMessage(null)}
        />
      )}
    </Screen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  state: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
}));
