import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';

type DividerProps = { isInset?: boolean };

export function Divider({ isInset }: DividerProps): ReactElement {
  const styles = useStyles(makeStyles);
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const makeStyles = createStyles(({ colors, spacing }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
