import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ChipOption, ChipRow } from '../../components/ChipRow';
import { SearchField } from '../../components/SearchField';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { OutboxCounts } from '../../types/message';
import type { Outbox, StateFilter } from './useOutbox';

type OutboxFiltersProps = { outbox: Outbox };

const STATE_FILTERS = ['all', 'failed', 'queued', 'sent', 'delivered', 'cancelled'] as const;

function getCount(counts: OutboxCounts, filter: StateFilter): number {
  return filter === 'all'
    ? Object.values(counts).reduce((sum, count) => sum + count)
    : counts[filter];
}

export function OutboxFilters({ outbox }: OutboxFiltersProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const { formatNumber } = useFormatters();
  const { counts } = outbox;

  const options = STATE_FILTERS.map((value): ChipOption<StateFilter> => {
    const name = t(`outbox.filters.${value}`);
    return {
      value,
      label: counts ? `${name} ${formatNumber(getCount(counts, value))}` : name,
      color: value === 'failed' && counts?.failed ? 'danger' : undefined,
    };
  });

  return (
    <View style={styles.filters}>
      <SearchField
        placeholder={t('outbox.search')}
        value={outbox.searchText}
        onChangeText={outbox.setSearchText}
      />
      <ChipRow options={options} value={outbox.stateFilter} onChange={outbox.setStateFilter} />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
}));
