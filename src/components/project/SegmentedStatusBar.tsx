import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../../theme';
import type { ParcelStatus } from '../../types/parcel';

type SegmentedStatusBarProps = {
  /** The area of each status, in any one unit. */
  areas: Record<ParcelStatus, number | string>;
  /** On the dark header, the received share is drawn grey instead of as an empty track. */
  isOnHeader?: boolean;
};

const SEGMENT_ORDER = ['completed', 'started', 'scheduled', 'received'] as const;

/** Decorative: the figures that it shows are always written beside it. */
export function SegmentedStatusBar({ areas, isOnHeader }: SegmentedStatusBarProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors, status: statusColors } = useTheme();
  const segments = SEGMENT_ORDER.map((status) => ({ status, area: Number(areas[status]) })).filter(
    ({ area }) => area > 0,
  );
  const totalArea = segments.reduce((sum, { area }) => sum + area, 0);
  const trackColor = isOnHeader ? colors.headerOverlay : colors.border;

  return (
    <View aria-hidden style={[styles.bar, totalArea === 0 && { backgroundColor: trackColor }]}>
      {segments.map(({ status, area }) => {
        const isTrack = status === 'received' && !isOnHeader;
        const backgroundColor = isTrack ? trackColor : statusColors[status].fill;
        return (
          <View
            key={status}
            style={[styles.segment, { flexGrow: (area / totalArea) * 100, backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const makeStyles = createStyles(({ radius }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flexBasis: 2 },
}));
