import { useTranslation } from 'react-i18next';

import { isHigherStatus } from '../../../domain/status';
import { useProject } from '../../../stores/useProjects';
import { useSyncState } from '../../../stores/useSyncState';
import type { Parcel, ParcelStatus } from '../../../types/parcel';

/** Returns a function that says whether moving `parcel` to a status sends its owner a message. */
export function useMessageHint(parcel: Parcel): (to: ParcelStatus) => string {
  const { t } = useTranslation(['field', 'common']);
  const project = useProject(parcel.projectId);
  const { isOnline } = useSyncState();

  return (to) => {
    if (!project) return '';
    if (!isHigherStatus(to, parcel.status) || !project.messageStatuses.includes(to)) {
      return t('sheet.sendsNoMessage');
    }
    if (!parcel.ownerPhoneMasked) return t('sheet.cannotSendMessage');
    if (!isOnline) return t('sheet.sendsMessageOnline');
    const status = t(`common:status.${to}`);
    return parcel.ownerName
      ? t('sheet.sendsMessage', { owner: parcel.ownerName, status })
      : t('sheet.sendsMessageUnnamed', { status });
  };
}
