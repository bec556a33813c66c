import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { NoParcelsState } from '../../components/project/NoParcelsState';
import { ProjectHeader } from '../../components/project/ProjectHeader';
import { SyncBanner } from '../../components/project/SyncBanner';
import { Screen } from '../../components/Screen';
import { useMember } from '../../stores/useSession';
import { createStyles, useStyles } from '../../theme';
import { NoneAssignedState } from './NoneAssignedState';
import type { FieldParcels } from './useFieldParcels';

type FieldScreenProps = {
  parcels: FieldParcels;
  /** Stays mounted when the last parcel disappears, so that a note being typed is not lost. */
  sheet: ReactNode;
  /** Replaces the skeleton cards while the stored parcels are read. */
  skeleton?: ReactNode;
  /** Shown only when there is a parcel to show. */
  children: ReactNode;
};

/** The frame that the Map and List tabs share. */
export function FieldScreen({
  parcels,
  sheet,
  skeleton,
  children,
}: FieldScreenProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const { role } = useMember();
  const { parcelCount: total, statusTotals } = parcels.shownProgress;
  const remaining = total - statusTotals.completed.parcelCount;
  const scope = role === 'operator' || parcels.isNarrowed ? 'mine' : 'all';
  const subtitle = total > 0 ? t(`summary.${scope}`, { total, remaining }) : undefined;
  const isNoneAssigned =
    parcels.progress.parcelCount > 0 || (role === 'operator' && parcels.loadState === 'ready');

  function renderContent(): ReactNode {
    if (total > 0) return children;
    if (skeleton && parcels.loadState === 'loading') return skeleton;
    return (
      <ScrollView contentContainerStyle={styles.state}>
        {isNoneAssigned ? (
          <NoneAssignedState isNarrowed={parcels.isNarrowed} />
        ) : (
          <NoParcelsState projectId={parcels.projectId} parcels={parcels} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      layout="fill"
      header={<ProjectHeader projectId={parcels.projectId} subtitle={subtitle} />}
      banner={<SyncBanner />}
    >
      {total > 0 && parcels.loadState !== 'ready' && (
        <View style={styles.notice}>
          <Notice tone="warning" icon="cloud-download" message={t('states.incomplete')} />
        </View>
      )}
      {renderContent()}
      {sheet}
    </Screen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  notice: { padding: spacing.sm },
  state: { flexGrow: 1, padding: spacing.lg },
}));
