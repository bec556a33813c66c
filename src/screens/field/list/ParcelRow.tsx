import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../../../components/Icon';
import { PendingDot } from '../../../components/project/PendingDot';
import { STATUS_ICONS } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getNextStatus } from '../../../domain/status';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, useStyles, useTheme } from '../../../theme';
import type { DisplayedParcel, Parcel } from '../../../types/parcel';
import { MAX_SWIPE_DISTANCE, useSwipeGesture } from './useSwipeGesture';

type ParcelRowProps = {
  parcel: DisplayedParcel;
  isFirst: boolean;
  isLast: boolean;
  onOpen(parcelId: string): void;
  onAdvance(parcel: Parcel): void;
};

export const ParcelRow = memo(function ParcelRow(props: ParcelRowProps): ReactElement {
  const { parcel, isFirst, isLast, onOpen, onAdvance } = props;
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const theme = useTheme();
  const { formatPyeong } = useFormatters();
  const { gesture, translateX, hasSwiped } = useSwipeGesture(parcel, onAdvance);
  const { status } = parcel;
  const nextStatus = getNextStatus(status);
  const actionLabel = status === 'completed' ? null : t(`advanceFrom.${status}`);
  const details = joinDetails([parcel.ownerName, parcel.crop]);
  // Hidden at rest, since its colour would fringe the card's rounded corners.
  const opacity = translateX.interpolate({ inputRange: [0, 1], outputRange: [0, 1] });

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {nextStatus && (
        <Animated.View
          aria-hidden
          style={[styles.action, { opacity, backgroundColor: theme.status[nextStatus].button }]}
        >
          <Icon name={STATUS_ICONS[nextStatus]} color={theme.colors.onStatus} />
          <Text variant="bodyStrong" color="onStatus" numberOfLines={2} style={styles.shrink}>
            {actionLabel}
          </Text>
        </Animated.View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.surface, { transform: [{ translateX }] }]}>
          <Touchable
            testID={`parcel-row-${parcel.id}`}
            accessibilityActions={actionLabel ? [{ name: 'advance', label: actionLabel }] : []}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'advance' && onAdvance(parcel)
            }
            onPress={() => hasSwiped() || onOpen(parcel.id)}
            style={[styles.row, !isLast && styles.divided]}
          >
            <View style={styles.labels}>
              <View style={styles.title}>
                <Text variant="subheading" numberOfLines={3} style={styles.shrink}>
                  {parcel.displayLabel}
                </Text>
                {parcel.isPending && <PendingDot />}
              </View>
              {details !== '' && (
                <Text variant="secondary" numberOfLines={1}>
                  {details}
                </Text>
              )}
            </View>
            <Text variant="bodyStrong">{formatPyeong(parcel.areaM2)}</Text>
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MAX_SWIPE_DISTANCE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  surface: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 70,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
}));
