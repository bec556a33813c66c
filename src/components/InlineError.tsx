import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type InlineErrorProps = { message: string | null | undefined };

export function InlineError({ message }: InlineErrorProps): ReactElement | null {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={19} color={colors.danger} />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
}));
