import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { createStyles, useStyles } from '../../../theme';

export function MapSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  return (
    <View accessible role="progressbar" accessibilityLabel={t('states.loading')} style={styles.map}>
      <Skeleton height="100%" />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({ map: { flex: 1, padding: spacing.lg } }));
