import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useMember } from '../../../stores/useSession';
import { createStyles, useStyles } from '../../../theme';
import type { ParcelStatus, Progress } from '../../../types/parcel';
import type { Role } from '../../../types/session';
import { ScopeToggle } from '../ScopeToggle';
import { MapButton } from './MapButton';
import { StatusFilter } from './StatusFilter';
import type { LocateMe } from './useLocateMe';

/** Google's terms require its logo, at the bottom left, to stay visible. */
const LOGO_CLEARANCE = 32;
const ROW_HEIGHT = 60;

/** An admin has a second row, for Mine / All. */
export function getControlsHeight(role: Role | null): number {
  return LOGO_CLEARANCE + ROW_HEIGHT * (role === 'admin' ? 2 : 1);
}

export type MapControlsProps = {
  progress: Progress;
  statusFilter: ParcelStatus | null;
  location: LocateMe;
  onStatusFilterChange(status: ParcelStatus | null): void;
  onShowList(): void;
};

export function MapControls(props: MapControlsProps): ReactElement {
  const { progress, statusFilter, location, onStatusFilterChange } = props;
  const { t } = useTranslation(['field', 'common']);
  const styles = useStyles(makeStyles);
  const { role } = useMember();

  return (
    <View style={styles.controls}>
      {statusFilter && progress.statusTotals[statusFilter].parcelCount === 0 && (
        <Notice
          icon="funnel"
          message={t('map.noResults', { status: t(`common:status.${statusFilter}`) })}
          action={{ label: t('map.clearFilter'), onPress: () => onStatusFilterChange(null) }}
        />
      )}
      {role === 'admin' && <ScopeToggle isFloating />}
      <View style={styles.bar}>
        <StatusFilter progress={progress} value={statusFilter} onChange={onStatusFilterChange} />
        <View style={styles.actions}>
          {location.permission !== null && location.permission !== 'denied' && (
            <MapButton
              accessibilityLabel={t('map.locateMe')}
              icon="locate"
              isLoading={location.isLocating}
              onPress={location.locate}
            />
          )}
          {role !== 'collaborator' && (
            <MapButton
              isPrimary
              accessibilityLabel={t('map.showList')}
              icon="list"
              label={t('map.showList')}
              onPress={props.onShowList}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: LOGO_CLEARANCE,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
}));
