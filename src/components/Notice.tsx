import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { text: color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.body}
      >
        <Icon name={icon ?? TONE_ICONS[tone]} size={19} color={color} />
        <View style={styles.labels}>
          {title ? (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" style={{ color }}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" align="center" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ radius, sizes, spacing }) => ({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  body: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  labels: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    paddingRight: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
