import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useStyles } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

type DownloadProgressProps = { downloaded: number; total: number | null };

export function DownloadProgress({ downloaded, total }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const title = t('states.downloadingTitle');
  return (
    <View style={styles.container}>
      <View>
        <EmptyState illustration="map" title={title} message={t('states.downloadingMessage')} />
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={total ? downloaded / total : 0} accessibilityLabel={title} />
        <Text variant="label" align="center">
          {total ? t('states.downloadCount', { downloaded, total }) : ' '}
        </Text>
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center' },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xxxl },
}));
