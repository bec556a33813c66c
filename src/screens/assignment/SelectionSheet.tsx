import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import type { SheetPanelProps } from '../../components/SheetPanel';
import type { SelectionSummary } from '../../domain/assignment';
import { useFormatters } from '../../i18n/useFormatters';

export type BulkSheetProps = {
  projectId: string;
  selection: SelectionSummary;
  onComplete(message: string): void;
  onClose(): void;
};

type SelectionSheetProps = Omit<SheetPanelProps, 'subtitle'> & {
  selection: SelectionSummary;
  /** Keeps the sheet open, so that a failure cannot go unseen. */
  isSaving: boolean;
};

/** A sheet that states the count and the area that it acts on. */
export function SelectionSheet({
  selection,
  isSaving,
  onClose,
  ...sheetProps
}: SelectionSheetProps): ReactElement {
  const { t } = useTranslation('assignment');
  const { formatPyeong } = useFormatters();
  const subtitle = t('selection.summary', {
    count: selection.parcelCount,
    area: formatPyeong(selection.totalAreaM2),
  });
  return (
    <Sheet isVisible subtitle={subtitle} onClose={() => !isSaving && onClose()} {...sheetProps} />
  );
}
