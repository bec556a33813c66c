import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Colors, createStyles, useStyles } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export type Figure = { label: string; value: string; color?: keyof Colors };

type FigureStripProps = { figures: readonly Figure[] };

export function FigureStrip({ figures }: FigureStripProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Card isFlush style={styles.strip}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label} ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="secondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const makeStyles = createStyles(({ colors, spacing }) => ({
  strip: { flexDirection: 'row', paddingVertical: spacing.md },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
