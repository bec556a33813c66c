import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SkeletonCards } from '../../../components/SkeletonCards';
import {
  flattenGroups,
  type ParcelGroups,
  type ParcelListItem,
} from '../../../domain/parcelGroups';
import { summarizeTally } from '../../../domain/progress';
import { createStyles, useStyles } from '../../../theme';
import type { DisplayedParcel, Parcel } from '../../../types/parcel';
import { GroupHeader } from './GroupHeader';
import { ListIntro } from './ListIntro';
import { ParcelRow } from './ParcelRow';

export type ParcelListProps = {
  /** Null while a large project is first being indexed. */
  groups: ParcelGroups | null;
  query: string;
  getParcel(parcelId: string): DisplayedParcel | undefined;
  onOpen(parcelId: string): void;
  onAdvance(parcel: Parcel): void;
  onClearSearch(): void;
};

const getItemKey = (item: ParcelListItem): string => (typeof item === 'string' ? item : item.id);
const getItemType = (item: ParcelListItem): string => typeof item;

export function ParcelList(props: ParcelListProps): ReactElement {
  const { groups, query, getParcel, onOpen, onAdvance } = props;
  const { t } = useTranslation(['field', 'common']);
  const styles = useStyles(makeStyles);
  const listRef = useRef<FlashListRef<ParcelListItem>>(null);
  const items = useMemo(() => (groups ? flattenGroups(groups) : []), [groups]);
  const totals = useMemo(() => groups && summarizeTally(groups.tally).statusTotals, [groups]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (!totals) {
    return (
      <View style={styles.skeleton}>
        <SkeletonCards />
      </View>
    );
  }

  const renderItem = ({ item, index }: ListRenderItemInfo<ParcelListItem>): ReactElement | null => {
    if (typeof item === 'string') return <GroupHeader status={item} {...totals[item]} />;
    const parcel = getParcel(item.id);
    if (!parcel) return null;
    return (
      <ParcelRow
        parcel={parcel}
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
        onOpen={onOpen}
        onAdvance={onAdvance}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // Anchoring would follow a swiped row to its new group, far from the next one to swipe.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ListIntro hasRows={items.length > 0} />}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={t('list.noResultsTitle')}
          message={t('list.noResultsMessage')}
          action={{ label: t('common:actions.clearSearch'), onPress: props.onClearSearch }}
        />
      }
    />
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  skeleton: { padding: spacing.lg },
  // The last row can scroll clear of the Undo toast.
  content: { paddingHorizontal: spacing.lg, paddingBottom: 96 },
}));
