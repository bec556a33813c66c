import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountGroup } from './AccountGroup';
import { DiscardPendingNotice } from './DiscardPendingNotice';
import { DisplayGroup } from './DisplayGroup';
import { IssueGroup } from './IssueGroup';
import { PendingGroup } from './PendingGroup';
import { SyncSummaryCard } from './SyncSummaryCard';
import { useSettingsScreen } from './useSettingsScreen';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { sync, appVersion, errorMessage, isSyncingNow, syncNow, canDiscardPending } =
    useSettingsScreen();
  const summary = (
    <SyncSummaryCard pendingCount={sync.pendingCount} lastSyncAtMs={sync.lastSyncAtMs} />
  );

  return (
    <Screen
      layout="scrollWithHeader"
      header={<Header title={t('title')} onBack={navigation.goBack} overlap={summary} />}
      footer={
        <Button label={t('sync.syncNow')} icon="sync" isLoading={isSyncingNow} onPress={syncNow} />
      }
    >
      {sync.isStorageFull && (
        <Notice
          tone="danger"
          message={t('errors.storageFull')}
          action={{ label: t('issues.dismiss'), onPress: sync.dismissStorageFull }}
        />
      )}
      {!sync.isOnline && <Notice tone="warning" icon="cloud-offline" message={t('sync.offline')} />}
      <InlineError message={errorMessage} />
      {sync.issueCount > 0 && (
        <IssueGroup
          entries={sync.issueEntries}
          unreadableIds={sync.unreadableIds}
          onDismiss={sync.dismissIssue}
        />
      )}
      {canDiscardPending && (
        <DiscardPendingNotice count={sync.pendingCount} onDiscard={sync.discardPending} />
      )}
      {sync.pendingCount > 0 && <PendingGroup entries={sync.pendingEntries} />}
      <DisplayGroup />
      <AccountGroup
        pendingEntries={sync.pendingEntries}
        onOpenAccount={() => navigation.navigate('Account')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
