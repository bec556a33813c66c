import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { joinDetails } from '../../i18n/joinDetails';
import type { Tone } from '../../theme';
import type { ImportDetails, ImportJob } from '../../types/import';

export const ROW_CATEGORIES = ['rejected', 'warnings', 'updated', 'added', 'missing'] as const;

export type RowCategory = (typeof ROW_CATEGORIES)[number];

export type RowDescription = { title: string; message: string; tone: Tone; icon: IconName };

/** Translation waits until a row is visible, since a category can have 20,000. */
export type PreviewRow = (t: TFunction<'import'>) => RowDescription;

function formatTitle(t: TFunction<'import'>, item: { row: number; label: string }): string {
  return joinDetails([t('rows.number', { row: item.row }), item.label]);
}

export function buildPreviewRows(
  rejects: ImportJob['rejects'],
  details: ImportDetails | undefined,
): Record<RowCategory, PreviewRow[]> {
  const { warnings = [], updated = [], added = [], missing = [] } = details ?? {};
  return {
    rejected: rejects.map((reject) => (t) => ({
      title: formatTitle(t, reject),
      message: t(`rejects.${reject.detail}`, { row: reject.duplicateOfRow }),
      tone: 'danger',
      icon: 'alert-circle',
    })),
    warnings: warnings.map((warning) => (t) => ({
      title: formatTitle(t, warning),
      message: t(`warnings.${warning.reason}`, { value: warning.value }),
      tone: 'warning',
      icon: 'warning',
    })),
    updated: updated.map(({ fields, movedM, ...item }) => (t) => ({
      title: formatTitle(t, item),
      message: [
        t('rows.changed', { fields: fields.map((field) => t(`fields.${field}`)).join(', ') }),
        ...(movedM === null ? [] : [t('rows.moved', { metres: movedM })]),
      ].join(' · '),
      tone: movedM === null ? 'info' : 'warning',
      icon: movedM === null ? 'pencil' : 'move',
    })),
    added: added.map((item) => (t) => ({
      title: formatTitle(t, item),
      message: t('rows.added'),
      tone: 'success',
      icon: 'add-circle',
    })),
    missing: missing.map(({ label, removable }) => (t) => ({
      title: label,
      message: t(removable ? 'rows.removable' : 'rows.notRemovable'),
      tone: 'neutral',
      icon: removable ? 'remove-circle' : 'lock-closed',
    })),
  };
}
