import type { TFunction } from 'i18next';

import type { Column } from '../../types/import';

export function describeColumn(
  t: TFunction<'import'>,
  { index, name, samples }: Column,
): { label: string; description: string } {
  return {
    label: name || t('mapping.unnamedColumn', { number: index + 1 }),
    description: samples.join(', ') || t('mapping.noSamples'),
  };
}
