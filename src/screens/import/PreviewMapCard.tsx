import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ParcelMap } from '../../components/map/ParcelMap';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { MapShape } from '../../types/geometry';
import type { ImportJob } from '../../types/import';
import { usePreviewShapes } from './usePreview';

type PreviewMapCardProps = { job: ImportJob };

const MAP_HEIGHT = 170;
const CLOSE_UP_RADIUS_DEGREES = 0.001;

/** The small map is a close-up, which shows whether the outlines match the land under them. */
function isNearMiddleRow({ centroid }: MapShape, shapes: MapShape[]): boolean {
  const { lat, lng } = shapes[Math.floor(shapes.length / 2)]?.centroid ?? centroid;
  return Math.hypot(centroid.lat - lat, centroid.lng - lng) < CLOSE_UP_RADIUS_DEGREES;
}

export function PreviewMapCard({ job }: PreviewMapCardProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { formatPyeongAndHectares } = useFormatters();
  const styles = useStyles(makeStyles);
  const { data: shapes, isError, refetch } = usePreviewShapes(job);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseMap = (): void => setIsExpanded(false);
  const areaLabel = formatPyeongAndHectares(job.areaM2);

  return (
    <Card isFlush>
      {shapes && (
        <View>
          <ParcelMap
            shapes={shapes}
            isInteractive={false}
            isInitiallyFitted={(shape) => isNearMiddleRow(shape, shapes)}
            style={styles.map}
          />
          <IconButton
            isFloating
            icon="expand"
            accessibilityLabel={t('map.expand')}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        </View>
      )}
      {!shapes && !isError && <Skeleton height={MAP_HEIGHT} />}
      {!shapes && isError && (
        <Notice
          tone="danger"
          message={t('map.failed')}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      <View style={styles.caption}>
        <Text variant="bodyStrong">{areaLabel}</Text>
        <Text variant="secondary">{t(job.crsAssumed ? 'map.assumedCrs' : 'map.crs')}</Text>
      </View>
      {shapes && isExpanded && (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={collapseMap}>
          <Screen
            layout="fill"
            header={<Header title={t('map.title')} subtitle={areaLabel} onBack={collapseMap} />}
          >
            <ParcelMap shapes={shapes} />
          </Screen>
        </Modal>
      )}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  map: { height: MAP_HEIGHT },
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
