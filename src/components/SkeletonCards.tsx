import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

type SkeletonCardsProps = { cardCount?: number };

export function SkeletonCards({ cardCount = 3 }: SkeletonCardsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('states.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" height={14} />
          <Skeleton height={10} />
        </Card>
      ))}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({ list: { gap: spacing.md } }));
