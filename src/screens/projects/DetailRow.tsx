import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';

type DetailRowProps = { label: string; value: string };

export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View accessible accessibilityLabel={`${label} ${value}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
}));
