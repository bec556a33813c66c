import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  onPress?(): void;
  /** Removes the padding and the gap, for content that reaches the card's edges. */
  isFlush?: boolean;
};

export function Card({ onPress, isFlush, style, ...props }: CardProps): ReactElement {
  const styles = useStyles(makeStyles);
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const makeStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
