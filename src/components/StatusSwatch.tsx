import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { STATUS_ICONS } from './StatusBadge';
import { createStyles, useStyles, useTheme } from '../theme';
import type { ParcelStatus } from '../types/parcel';

/** A null status stands for all of them. */
type StatusSwatchProps = { status: ParcelStatus | null };

/** The status's icon on its map colour, so that a list of statuses is also the map's legend. */
export function StatusSwatch({ status }: StatusSwatchProps): ReactElement {
  const styles = useStyles(makeStyles);
  const theme = useTheme();
  return (
    <View style={[styles.swatch, status && { backgroundColor: theme.status[status].fill }]}>
      {status ? (
        <Icon name={STATUS_ICONS[status]} color={theme.colors.onHighlight} />
      ) : (
        <Icon name="layers-outline" />
      )}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius }) => ({
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
}));
