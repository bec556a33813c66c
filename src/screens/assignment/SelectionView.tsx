import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParcelMap } from '../../components/map/ParcelMap';
import { createStyles, useStyles, useTheme } from '../../theme';
import { FilterChips } from './FilterChips';
import { SelectionList } from './SelectionList';
import type { AssignmentModel } from './useAssignment';

type SelectionViewProps = { assignment: AssignmentModel };

/** The list covers the map instead of replacing it, so that the map keeps its position. */
export function SelectionView({ assignment }: SelectionViewProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { radius, sizes, spacing } = useTheme();
  const { mode, selectedIds, setSelected } = assignment;
  const isList = mode === 'list';

  return (
    <View style={styles.view}>
      <View aria-hidden={isList} style={StyleSheet.absoluteFill}>
        <ParcelMap
          shapes={assignment.parcels.shapes}
          getShapeState={assignment.getFilteredParcel}
          selectedIds={selectedIds}
          topInset={sizes.touchTarget + spacing.md}
          bottomInset={radius.sheet}
          onShapePress={(shape) => setSelected([shape], !selectedIds.has(shape.id))}
          onLasso={mode === 'lasso' ? (shapes) => setSelected(shapes, true) : undefined}
        />
      </View>
      <View style={[styles.filters, isList && styles.listBackground]}>
        <FilterChips filter={assignment.filter} onChange={assignment.setFilter} />
      </View>
      {isList && <SelectionList assignment={assignment} />}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  // Extends under the panel's rounded corners.
  view: { flex: 1, marginBottom: -radius.sheet },
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, pointerEvents: 'box-none' },
  listBackground: { backgroundColor: colors.background, pointerEvents: 'auto' },
}));
