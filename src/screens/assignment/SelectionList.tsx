import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SkeletonCards } from '../../components/SkeletonCards';
import { EMPTY_FILTER } from '../../domain/assignment';
import { useParcelSearch } from '../../hooks/useParcelSearch';
import { createStyles, useStyles } from '../../theme';
import { SelectionRow } from './SelectionRow';
import type { AssignmentModel } from './useAssignment';

type SelectionListProps = { assignment: AssignmentModel };

export function SelectionList({ assignment }: SelectionListProps): ReactElement {
  const { t } = useTranslation(['assignment', 'field']);
  const styles = useStyles(makeStyles);
  const { parcels, getFilteredParcel, selectedIds, setSelected } = assignment;
  const [query, setQuery] = useState('');
  const matches = useParcelSearch(parcels.shapes, query);
  const shapes = useMemo(() => matches?.filter(getFilteredParcel), [matches, getFilteredParcel]);
  const areAllSelected = useMemo(
    () => shapes?.every(({ id }) => selectedIds.has(id)) ?? false,
    [shapes, selectedIds],
  );

  function showAll(): void {
    setQuery('');
    assignment.setFilter(EMPTY_FILTER);
  }

  // The search field scrolls with the rows, which leaves room for them on a small phone.
  const header = (
    <View style={styles.header}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('field:list.searchPlaceholder')}
      />
      {shapes && shapes.length > 0 && (
        <View style={styles.selectAll}>
          <Checkbox
            label={t('list.selectAll', { count: shapes.length })}
            isChecked={areAllSelected}
            onChange={(isChecked) => setSelected(shapes, isChecked)}
          />
        </View>
      )}
      {!shapes && <SkeletonCards />}
    </View>
  );
  const noResults = shapes && (
    <EmptyState
      illustration="search"
      title={t('list.noResultsTitle')}
      message={t('list.noResultsMessage')}
      action={{ label: t('list.reset'), onPress: showAll }}
    />
  );

  return (
    <View style={styles.list}>
      <FlashList
        data={shapes}
        extraData={assignment}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={noResults}
        renderItem={({ item: { id }, index }) => (
          <SelectionRow
            parcel={parcels.getParcel(id)}
            isSelected={selectedIds.has(id)}
            isLast={index + 1 === shapes?.length}
            onChange={setSelected}
          />
        )}
      />
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  list: { flex: 1, paddingTop: spacing.sm, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
  selectAll: {
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
