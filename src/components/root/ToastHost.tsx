import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppContext } from '../../stores/useAppContext';
import { createStyles, useStyles } from '../../theme';
import { THEMES } from '../../theme/theme';
import { Icon } from '../Icon';
import { TONE_ICONS } from '../Notice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DURATION_MS = 3_500;
const DURATION_WITH_ACTION_MS = 7_000;
// Clears the tab bar and a one-button action bar.
const DEFAULT_BOTTOM_OFFSET = 92;

export function ToastHost(): ReactElement | null {
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useAppContext().toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, tone = 'success', action, bottomOffset = DEFAULT_BOTTOM_OFFSET } = toast;

  return (
    <View
      role="status"
      style={[styles.toast, !action && styles.passive, { bottom: bottom + bottomOffset }]}
    >
      {/* The toast is dark in both colour schemes. */}
      <Icon name={TONE_ICONS[tone]} color={THEMES.dark.tones[tone].text} />
      <Text variant="bodyStrong" color="onHeader" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="highlight">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ radius, shadows, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: THEMES.dark.colors.border,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
}));
