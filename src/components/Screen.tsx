import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ManualRefresh } from '../hooks/useManualRefresh';
import { createStyles, useStyles, useTheme } from '../theme';
import { useBottomInset } from './useBottomInset';

type ScreenProps = {
  header?: ReactNode;
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  /** The bottom action bar; it stays above the keyboard. */
  footer?: ReactNode;
  /**
   * "scroll" pads and scrolls the content. "scrollWithHeader" scrolls a tall header with it.
   * "fill" gives the bare remaining space to a map or a virtualised list.
   */
  layout?: 'scroll' | 'scrollWithHeader' | 'fill';
  refresh?: ManualRefresh;
  children?: ReactNode;
};

export function Screen({
  header,
  banner,
  footer,
  layout = 'scroll',
  refresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors, spacing } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isHeaderScrolled = layout === 'scrollWithHeader';
  const refreshControl = refresh && (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      tintColor={colors.textSecondary}
    />
  );

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: topInset }]} />
      {!isHeaderScrolled && header}
      {banner}
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {isHeaderScrolled && header}
          <View style={[styles.content, !footer && { paddingBottom: spacing.lg + bottomInset }]}>
            {children}
          </View>
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const makeStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
