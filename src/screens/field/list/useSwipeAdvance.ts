import { useTranslation } from 'react-i18next';

import { findLatestOwnEvent } from '../../../domain/undo';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useTranslateError } from '../../../i18n/translateError';
import { useAppContext } from '../../../stores/useAppContext';
import { useParcelActions } from '../../../stores/useParcels';
import { useMember } from '../../../stores/useSession';
import { useToast } from '../../../stores/useToast';
import type { Parcel } from '../../../types/parcel';
import { playActionFeedback } from '../playActionFeedback';
import type { FieldParcels } from '../useFieldParcels';

/** Returns a stable function that advances a parcel and offers Undo in a toast. */
export function useSwipeAdvance({ projectId, getParcel }: FieldParcels): (parcel: Parcel) => void {
  const { t } = useTranslation(['field', 'common']);
  const translateError = useTranslateError();
  const { haptics } = useAppContext().adapters;
  const { uid } = useMember();
  const actions = useParcelActions(projectId);
  const showToast = useToast();

  async function undoEvent({ id, displayLabel }: Parcel, eventId: string): Promise<void> {
    const result = await actions.undoChange(id, eventId);
    playActionFeedback(haptics, result);
    if (result === 'saved') {
      showToast({ tone: 'neutral', message: t('list.undone', { parcel: displayLabel }) });
    } else {
      const message = result === 'ignored' ? t('list.undoUnavailable') : translateError(result);
      showToast({ tone: 'danger', message });
    }
  }

  return useStableCallback(async (parcel: Parcel) => {
    const result = await actions.advanceStatus(parcel.id, parcel.status);
    playActionFeedback(haptics, result);
    if (result === 'storageFull') showToast({ tone: 'danger', message: translateError(result) });
    const event =
      result === 'saved' && findLatestOwnEvent(getParcel(parcel.id)?.history ?? [], uid);
    if (!event) return;
    const status = t(`common:status.${event.to}`);
    showToast({
      message: t('list.advanced', { parcel: parcel.displayLabel, status }),
      action: { label: t('list.undo'), onPress: () => undoEvent(parcel, event.id) },
    });
  });
}
