import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetProps = SheetPanelProps & { isVisible: boolean };

/**
 * A modal bottom sheet. iOS presents one modal per parent, so a sheet that opens over another
 * must be rendered among that one's children.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  const styles = useStyles(makeStyles);
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => panelProps.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const makeStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
}));
