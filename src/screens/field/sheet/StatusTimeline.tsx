import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { buildTimeline } from '../../../domain/timeline';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, useStyles, useTheme } from '../../../theme';
import type { Parcel } from '../../../types/parcel';

type StatusTimelineProps = { parcel: Parcel };

export function StatusTimeline({ parcel }: StatusTimelineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const theme = useTheme();
  const { formatDateTime } = useFormatters();

  return (
    <View style={styles.timeline}>
      {buildTimeline(parcel).map(({ status, isReached, reachedAt }) => (
        <View key={status} accessible style={styles.step}>
          <View style={[styles.bar, isReached && { backgroundColor: theme.status[status].fill }]} />
          <Text
            variant="caption"
            color={isReached ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isReached && styles.reached}
          >
            {t(`status.${status}`)}
          </Text>
          {reachedAt && <Text variant="caption">{formatDateTime(reachedAt)}</Text>}
        </View>
      ))}
    </View>
  );
}

const makeStyles = createStyles(({ colors, fonts, radius, spacing }) => ({
  timeline: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  bar: { height: 6, marginBottom: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { fontFamily: fonts.bold },
}));
