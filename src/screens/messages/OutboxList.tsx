import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { SkeletonCards } from '../../components/SkeletonCards';
import { useBottomInset } from '../../components/useBottomInset';
import { createStyles, useStyles } from '../../theme';
import { type AdminActions, FailureActions } from './FailureActions';
import { MessageCard } from './MessageCard';
import { OutboxNotice } from './OutboxNotice';
import type { Outbox } from './useOutbox';

type OutboxListProps = { projectId: string; outbox: Outbox; adminActions?: AdminActions };

export function OutboxList({ projectId, outbox, adminActions }: OutboxListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const bottomInset = useBottomInset();

  const nextPageState = outbox.query.error ? (
    <Button
      label={t('actions.retry')}
      variant="ghost"
      icon="refresh"
      onPress={outbox.loadNextPage}
    />
  ) : (
    <SkeletonCards cardCount={1} />
  );

  return (
    <>
      <OutboxNotice query={outbox.query} />
      <FlashList
        data={outbox.query.data}
        keyExtractor={({ id }) => id}
        getItemType={({ state }) => state}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MessageCard message={item}>
              {item.state === 'failed' && (
                // The list recycles views, and the key keeps a request's state with its message.
                <FailureActions
                  key={item.id}
                  projectId={projectId}
                  message={item}
                  adminActions={adminActions}
                />
              )}
            </MessageCard>
          </View>
        )}
        ListFooterComponent={
          outbox.hasNextPage ? <View style={styles.item}>{nextPageState}</View> : null
        }
        // A reader at the top sees new messages arrive; one further down is not moved.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={outbox.loadNextPage}
        onEndReachedThreshold={1}
        refreshing={outbox.refresh.isRefreshing}
        onRefresh={outbox.refresh.onRefresh}
      />
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
