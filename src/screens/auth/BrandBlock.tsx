import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';
import { Logo } from './Logo';

// Below this height the logo sits beside the name, so that the whole form fits.
const MIN_STACKED_WINDOW_HEIGHT = 760;

export function BrandBlock(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles(makeStyles);
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <Logo size={isStacked ? 72 : 60} />
      <View style={styles.labels}>
        <Text role="heading" variant="title" color="onHeader" style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="onHeaderSecondary">{t('signIn.tagline')}</Text>
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  stacked: { gap: spacing.lg, paddingTop: spacing.xxxl * 2, paddingBottom: spacing.xl },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  labels: { flexShrink: 1, gap: spacing.xs },
  name: { fontSize: 32, lineHeight: 40 },
}));
