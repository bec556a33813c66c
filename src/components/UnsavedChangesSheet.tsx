import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import type { UnsavedChangesGuard } from './useUnsavedChangesGuard';

type UnsavedChangesSheetProps = { guard: Omit<UnsavedChangesGuard, 'allowLeaving'> };

export function UnsavedChangesSheet({ guard }: UnsavedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={guard.isAsking}
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
