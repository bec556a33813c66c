import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '../../../domain/kakaoNavi';
import { type DirectionsOutcome, openDirections } from '../../../services/directions';
import { useAppContext } from '../../../stores/useAppContext';
import type { Parcel } from '../../../types/parcel';

type Directions = {
  /** Set when no other app opened, so that the tap would otherwise seem to do nothing. */
  notice: string | null;
  navigate(): Promise<void>;
};

export function useDirections({ centroid, displayLabel }: Parcel): Directions {
  const { t } = useTranslation('field');
  const { adapters, config } = useAppContext();
  const [outcome, setOutcome] = useState<DirectionsOutcome | null>(null);
  const coordinates = formatCoordinates(centroid);

  function getNotice(): string | null {
    if (outcome === 'copied') return t('sheet.coordinatesCopied', { coordinates });
    return outcome === 'failed' ? t('sheet.navigationFailed', { coordinates }) : null;
  }

  return {
    notice: getNotice(),
    async navigate() {
      setOutcome(await openDirections({ ...centroid, name: displayLabel }, config.kakao, adapters));
    },
  };
}
