import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SyncState, useSyncState } from '../../stores/useSyncState';
import { createStyles, type Tone, useStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type BannerContent = { message: string; tone: Tone; icon: IconName };

/** Null while changes sync normally, so that a tap does not shift the screen under the thumb. */
function getBannerContent(state: SyncState, t: TFunction<'settings'>): BannerContent | null {
  const { pendingCount: count, issueCount } = state;
  if (state.isStorageFull) {
    return { message: t('banner.storageFull'), tone: 'danger', icon: 'alert-circle' };
  }
  if (!state.isOnline) {
    const message = count > 0 ? t('banner.offlinePending', { count }) : t('banner.offline');
    return { message, tone: 'warning', icon: 'cloud-offline' };
  }
  if (count > 0 && state.flushError !== null) {
    return { message: t('banner.retrying', { count }), tone: 'warning', icon: 'sync' };
  }
  if (issueCount > 0) {
    const message = t('banner.issues', { count: issueCount });
    return { message, tone: 'danger', icon: 'alert-circle' };
  }
  return null;
}

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  const content = getBannerContent(useSyncState(), t);
  if (!content) return null;

  const { text: color, tint } = tones[content.tone];
  return (
    <Touchable
      accessibilityHint={t('banner.hint')}
      aria-live="polite"
      onPress={() => navigation.navigate('Settings')}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={content.icon} size={18} color={color} />
      <Text variant="label" style={[styles.message, { color }]}>
        {content.message}
      </Text>
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const makeStyles = createStyles(({ sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flexShrink: 1 },
}));
