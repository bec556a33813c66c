import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Colors, createStyles, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  subtitleColor?: keyof Colors;
  /** Shown on a tile; `leading` takes any other element in its position. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const titleColor = isDestructive ? 'danger' : 'text';

  const content = (
    <>
      {icon && (
        <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={22} color={colors[titleColor]} />
        </View>
      )}
      {leading}
      <View style={styles.labels}>
        <Text variant="subheading" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" /> : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const makeStyles = createStyles(({ colors, sizes, spacing, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.input,
  },
  destructiveTile: { backgroundColor: tones.danger.tint },
  labels: { flex: 1 },
}));
