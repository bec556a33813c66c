import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { STATUS_ICONS } from '../../components/StatusBadge';
import { createStyles, useStyles, useTheme } from '../../theme';
import type { ParcelStatus } from '../../types/parcel';

type StatusTileProps = { status: ParcelStatus };

export function StatusTile({ status }: StatusTileProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { text, tint } = useTheme().status[status];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={STATUS_ICONS[status]} size={20} color={text} />
    </View>
  );
}

const makeStyles = createStyles(({ radius, spacing }) => ({
  tile: { padding: spacing.sm + 2, borderRadius: radius.control },
}));
