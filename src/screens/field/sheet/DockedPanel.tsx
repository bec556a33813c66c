import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../../components/Touchable';
import { slideToRest, useSlideIn } from '../../../hooks/useSlideIn';
import { createStyles, useStyles, useTheme } from '../../../theme';

const DRAG_SLOP = 10;
const CLOSE_DISTANCE = 64;
/** Room above the panel for the selected parcel. */
const MIN_UNCOVERED_HEIGHT = 72;

export type DockedPanelProps = {
  /** Dims and blocks what is behind. Without it the map can still be panned and tapped. */
  hasBackdrop?: boolean;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  onClose(): void;
  onHeightChange?(height: number): void;
};

/** A bottom sheet inside the screen. Dragging its header down closes it. */
export function DockedPanel(props: DockedPanelProps): ReactElement {
  const { hasBackdrop, onClose, onHeightChange } = props;
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const translateY = useSlideIn();

  const [scrollHeight, setScrollHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > scrollHeight + 1;

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(DRAG_SLOP)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > CLOSE_DISTANCE) onClose();
      else slideToRest(translateY);
    });

  return (
    <View style={styles.container}>
      {hasBackdrop && (
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      )}
      <Animated.View
        testID="parcel-sheet"
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeightChange?.(Math.round(nativeEvent.layout.height))}
        style={[
          styles.panel,
          hasBackdrop && styles.tallPanel,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            {props.header}
            <Touchable
              accessibilityLabel={t('actions.close')}
              onPress={() => onClose()}
              style={styles.handleTarget}
            >
              <View style={styles.handle} />
            </Touchable>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          // A sheet opened from here is a descendant, so this view would take its first tap.
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          onLayout={({ nativeEvent }) => setScrollHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {props.children}
        </ScrollView>
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{props.footer}</View>
      </Animated.View>
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    marginTop: MIN_UNCOVERED_HEIGHT,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tallPanel: { marginTop: spacing.sm },
  header: { paddingTop: spacing.xxl, paddingHorizontal: spacing.xl },
  handleTarget: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: 10,
  },
  handle: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
}));
