import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';
import type { ImportDiff, ImportJob } from '../../types/import';
import { useDraft } from './useImportJob';

type DiffCardProps = { job: ImportJob; diff: ImportDiff };

const BADGES = [
  { name: 'added', tone: 'success', icon: 'add' },
  { name: 'updated', tone: 'info', icon: 'pencil' },
  { name: 'unchanged', tone: 'neutral', icon: 'checkmark' },
  { name: 'missing', tone: 'warning', icon: 'remove' },
] as const;

export function DiffCard({ job, diff }: DiffCardProps): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles(makeStyles);
  const [draft, updateDraft] = useDraft(job.id);
  return (
    <Card>
      <View style={styles.badges}>
        {BADGES.filter(({ name }) => diff[`${name}Count`] > 0).map(({ name, ...badgeProps }) => (
          <Badge
            key={name}
            label={t(`categories.${name}`, { total: diff[`${name}Count`] })}
            {...badgeProps}
          />
        ))}
      </View>
      <Text variant="secondary">{t('diff.kept')}</Text>
      {diff.removableCount > 0 && (
        <>
          <Divider />
          <SwitchRow
            label={t('diff.removeMissing', { count: diff.removableCount })}
            description={t('diff.removeMissingHint')}
            value={draft.removeMissing ?? false}
            onChange={(removeMissing) => updateDraft({ removeMissing })}
          />
        </>
      )}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
