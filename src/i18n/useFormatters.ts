import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../stores/useAppContext';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { clock } = useAppContext().adapters;
  return useMemo(() => createFormatters(t, () => clock.now()), [t, clock]);
}
