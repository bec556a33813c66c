import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useStyles } from '../../theme';

type PendingDotProps = { size?: number; testID?: string };

/** Marks a parcel that has a change the server has not received yet. */
export function PendingDot({ size = 14, testID }: PendingDotProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('pendingSync')}
      testID={testID}
      style={[styles.dot, { width: size, height: size, borderWidth: size / 7 }]}
    />
  );
}

const makeStyles = createStyles(({ colors, radius }) => ({
  dot: {
    borderRadius: radius.pill,
    borderColor: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
}));
