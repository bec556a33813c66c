import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../stores/useIsConnected';
import { createStyles, useStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The map has no tile error event, so tiles that take this long count as unavailable. */
const TILE_TIMEOUT_MS = 10_000;

type SatelliteNoticeProps = {
  areTilesLoaded: boolean;
  /** On a small phone the notice would cover the focused shape. */
  isSuppressed: boolean;
  topInset: number;
};

export function SatelliteNotice(props: SatelliteNoticeProps): ReactElement | null {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const isConnected = useIsConnected();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const isUnavailable = !isConnected || (hasTimedOut && !props.areTilesLoaded);
  if (!isUnavailable || props.isSuppressed) return null;
  return (
    <View aria-live="polite" style={[styles.notice, { top: props.topInset }]}>
      <Icon name="earth" size={16} color={colors.onHeaderSecondary} />
      <Text variant="label" color="onHeader" style={styles.message}>
        {t('satelliteUnavailable')}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '92%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
