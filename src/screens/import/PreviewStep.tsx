import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { ImportDiff, ImportJob } from '../../types/import';
import { ConfirmFooter } from './ConfirmFooter';
import { DiffCard } from './DiffCard';
import { DiscardButton } from './DiscardButton';
import { ImportHeader } from './ImportHeader';
import { PreviewMapCard } from './PreviewMapCard';
import { PreviewNotices } from './PreviewNotices';
import { buildPreviewRows, ROW_CATEGORIES, type RowCategory } from './previewRows';
import { PreviewRowView } from './PreviewRowView';
import { usePreviewDetails } from './usePreview';

type PreviewStepProps = { job: ImportJob; diff: ImportDiff };

export function PreviewStep({ job, diff }: PreviewStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { formatNumber } = useFormatters();
  const styles = useStyles(makeStyles);
  const details = usePreviewDetails(job);
  const rowsByCategory = useMemo(
    () => buildPreviewRows(job.rejects, details.data),
    [job.rejects, details.data],
  );
  const [chosenCategory, setChosenCategory] = useState<RowCategory>();
  const categories = ROW_CATEGORIES.filter((name) => rowsByCategory[name].length > 0);
  const category = categories.find((name) => name === chosenCategory) ?? categories[0];
  const rows = category ? rowsByCategory[category] : [];

  const figures = (
    [
      [t('preview.ok'), job.parcelsOk, 'success'],
      [t('preview.rejected'), job.parcelsRejected, 'danger'],
      [t('preview.withoutPhone'), job.parcelsWithoutPhone, 'warning'],
    ] as const
  ).map(([label, count, color]) => ({
    label,
    value: formatNumber(count),
    color: count > 0 ? color : undefined,
  }));

  const summary = (
    <>
      <ImportHeader
        job={job}
        step="preview"
        trailing={<DiscardButton job={job} />}
        overlap={<FigureStrip figures={figures} />}
      />
      <View style={styles.summary}>
        {job.parcelsOk > 0 && <PreviewMapCard job={job} />}
        <PreviewNotices job={job} diff={diff} />
        {(diff.addedCount < job.parcelsOk || diff.missingCount > 0) && (
          <DiffCard job={job} diff={diff} />
        )}
        {details.isPending && <Skeleton height={48} />}
        {details.isError && (
          <Notice
            tone="danger"
            message={t('preview.detailsFailed')}
            action={{ label: t('common:actions.retry'), onPress: () => void details.refetch() }}
          />
        )}
        {details.isSuccess && !category && (
          <Notice tone="success" message={t('preview.noIssues')} />
        )}
        {category && (
          <ChipRow
            options={categories.map((name) => ({
              value: name,
              label: t(`categories.${name}`, { total: rowsByCategory[name].length }),
            }))}
            value={category}
            onChange={setChosenCategory}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen layout="fill" footer={<ConfirmFooter job={job} diff={diff} />}>
      <FlashList
        data={rows}
        ListHeaderComponent={summary}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <PreviewRowView
            describeRow={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        )}
      />
    </Screen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
}));
