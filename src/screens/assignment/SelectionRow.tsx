import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { StatusBadge } from '../../components/StatusBadge';
import { getHolderId } from '../../domain/assignment';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { Parcel } from '../../types/parcel';
import { useHolderName } from './useHolderName';

type SelectionRowProps = {
  parcel: Parcel | undefined;
  isSelected: boolean;
  isLast: boolean;
  onChange(parcels: Parcel[], isSelected: boolean): void;
};

export const SelectionRow = memo(function SelectionRow({
  parcel,
  isSelected,
  isLast,
  onChange,
}: SelectionRowProps): ReactElement | null {
  const styles = useStyles(makeStyles);
  const { formatPyeong } = useFormatters();
  const getHolderName = useHolderName();
  if (!parcel) return null;
  const details = [
    parcel.ownerName,
    formatPyeong(parcel.areaM2),
    getHolderName(getHolderId(parcel)),
  ];

  return (
    <View style={[styles.row, isLast && styles.last]}>
      <Checkbox
        label={parcel.displayLabel}
        description={joinDetails(details)}
        isChecked={isSelected}
        onChange={(isChecked) => onChange([parcel], isChecked)}
        trailing={<StatusBadge status={parcel.status} />}
      />
    </View>
  );
});

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
