import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSlideIn } from '../hooks/useSlideIn';
import { createStyles, useStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type SheetPanelProps = {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();

  const insetStyle = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, insetStyle, { transform: [{ translateY }] }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: 10 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
}));
