import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = {
  illustration: IllustrationProps['name'];
  badge?: IllustrationProps['badge'];
  title: string;
  message: ReactNode;
  action?: { label: string; onPress(): void; icon?: IconName; isLoading?: boolean };
};

// Below this height a full-size illustration pushes the action off the screen.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** Every empty, no-results, offline and error state. It centres itself in the free space. */
export function EmptyState({
  illustration,
  badge,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(makeStyles);
  const size = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT ? 72 : undefined;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} badge={badge} size={size} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, minWidth: 180, paddingHorizontal: spacing.xxl },
}));
