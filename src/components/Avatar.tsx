import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Text } from './Text';

type AvatarProps = { name: string; size?: number; isHighlighted?: boolean };

export function Avatar({ name, size = 40, isHighlighted }: AvatarProps): ReactElement {
  const styles = useStyles(makeStyles);
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, isHighlighted && styles.highlighted, { width: size, height: size }]}
    >
      <Text
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color={isHighlighted ? 'onHighlight' : 'text'}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  highlighted: { backgroundColor: colors.highlight },
}));
