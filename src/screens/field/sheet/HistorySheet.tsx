import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDirectory } from '../../../stores/useDirectory';
import { createStyles, useStyles } from '../../../theme';
import type { Parcel } from '../../../types/parcel';
import { StatusSwatch } from '../../../components/StatusSwatch';

type HistorySheetProps = { parcel: Parcel; onClose(): void };

export function HistorySheet({ parcel, onClose }: HistorySheetProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const styles = useStyles(makeStyles);
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useDirectory();
  const newestFirst = [...parcel.history].reverse();

  return (
    <Sheet isVisible title={t('history.title')} subtitle={parcel.displayLabel} onClose={onClose}>
      {newestFirst.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.empty}>
          {t('history.empty')}
        </Text>
      )}
      {newestFirst.map(({ id, from, to, by, at, applied, undone }) => (
        <View key={id} accessible testID="history-event" style={styles.event}>
          <StatusSwatch status={to} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" style={undone && styles.undone}>
              {from && `${t(`common:status.${from}`)} → `}
              {t(`common:status.${to}`)}
            </Text>
            <Text variant="secondary">
              {formatDateTime(at)} · {getMemberName(by) ?? t('history.formerMember')}
            </Text>
          </View>
          {(undone || !applied) && (
            <Badge label={t(undone ? 'history.undone' : 'history.superseded')} />
          )}
        </View>
      ))}
    </Sheet>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  empty: { paddingVertical: spacing.xxxl },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  labels: { flex: 1 },
  undone: { textDecorationLine: 'line-through' },
}));
