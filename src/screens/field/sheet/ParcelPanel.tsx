import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useMember } from '../../../stores/useSession';
import type { DisplayedParcel } from '../../../types/parcel';
import { DockedPanel, type DockedPanelProps } from './DockedPanel';
import { ParcelActionBar } from './ParcelActionBar';
import { ParcelDetails } from './ParcelDetails';
import { ParcelHeading } from './ParcelHeading';
import { ParcelTools } from './ParcelTools';
import { StatusTimeline } from './StatusTimeline';
import { SyncIssueNotices } from './SyncIssueNotices';
import { useStatusActions } from './useStatusActions';

export type PanelOptions = Pick<DockedPanelProps, 'hasBackdrop' | 'onClose' | 'onHeightChange'>;

type ParcelPanelProps = PanelOptions & { parcel: DisplayedParcel; isAvailable: boolean };

export function ParcelPanel({ parcel, isAvailable, ...options }: ParcelPanelProps): ReactElement {
  const { t } = useTranslation('field');
  const { role } = useMember();
  const actions = useStatusActions(parcel);
  const isEditable = isAvailable && role !== 'collaborator';

  return (
    <DockedPanel
      {...options}
      header={<ParcelHeading parcel={parcel} />}
      footer={<ParcelActionBar parcel={parcel} actions={isEditable ? actions : null} />}
    >
      <ParcelDetails parcel={parcel} />
      {!isAvailable && <Notice tone="warning" message={t('sheet.unavailable')} />}
      <SyncIssueNotices parcelId={parcel.id} />
      <StatusTimeline parcel={parcel} />
      <ParcelTools parcel={parcel} isAvailable={isAvailable} onSetStatus={actions.changeStatus} />
    </DockedPanel>
  );
}
