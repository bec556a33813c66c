import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone, type ToneColors, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone | ToneColors; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  const { text, tint } = typeof tone === 'string' ? tones[tone] : tone;
  return (
    // The outer row keeps the pill at its content's width inside a column.
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={15} color={text} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
