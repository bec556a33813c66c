import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParcelMap } from '../../components/map/ParcelMap';
import { Notice } from '../../components/Notice';
import { EMPTY_FILTER } from '../../domain/assignment';
import { createStyles, useStyles, useTheme } from '../../theme';
import { FilterChips } from './FilterChips';
import { SelectionList } from './SelectionList';
import type { AssignmentModel } from './useAssignment';

type SelectionViewProps = { assignment: AssignmentModel };

/** The list covers the map instead of replacing it, so that the map keeps its position. */
export function SelectionView({ assignment }: SelectionViewProps): ReactElement {
  const { t } = useTranslation('assignment');
  const styles = useStyles(makeStyles);
  const { sizes, spacing } = useTheme();
  const {
    mode,
    parcels: { shapes },
    getFilteredParcel,
    selectedIds,
    setSelected,
  } = assignment;
  const isList = mode === 'list';
  const hasMatches = useMemo(() => shapes.some(getFilteredParcel), [shapes, getFilteredParcel]);
  const showAll = { label: t('list.reset'), onPress: () => assignment.setFilter(EMPTY_FILTER) };

  return (
    <View style={styles.view}>
      {/* Flattening this view would move the native map, which Android then rebuilds. */}
      <View aria-hidden={isList} collapsable={false} style={StyleSheet.absoluteFill}>
        <ParcelMap
          shapes={shapes}
          getShapeState={getFilteredParcel}
          selectedIds={selectedIds}
          topInset={sizes.touchTarget + spacing.md}
          onShapePress={(shape) => setSelected([shape], !selectedIds.has(shape.id))}
          onLasso={mode === 'lasso' ? (matches) => setSelected(matches, true) : undefined}
        />
      </View>
      <View style={[styles.filters, isList && styles.listBackground]}>
        <FilterChips filter={assignment.filter} onChange={assignment.setFilter} />
        {!isList && !hasMatches && <Notice message={t('list.noResultsTitle')} action={showAll} />}
      </View>
      {isList && <SelectionList assignment={assignment} />}
    </View>
  );
}

const makeStyles = createStyles(({ colors, spacing }) => ({
  view: { flex: 1 },
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  listBackground: { backgroundColor: colors.background, pointerEvents: 'auto' },
}));
