import { createContext, type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Adds or updates the panel `id` over the modal's own; null removes it. */
type SetNestedPanel = (id: string, panel: SheetPanelProps | null) => void;

export const SheetModalContext = createContext<SetNestedPanel | null>(null);

/** One native modal that stacks a sheet and the sheets opened over it. */
export function SheetModal(basePanel: SheetPanelProps): ReactElement {
  const styles = useStyles(makeStyles);
  const [nestedPanels, setNestedPanels] = useState<Record<string, SheetPanelProps>>({});
  const setNestedPanel: SetNestedPanel = useCallback((id, panel) => {
    setNestedPanels((panels) => {
      const { [id]: _removed, ...otherPanels } = panels;
      return panel ? { ...panels, [id]: panel } : otherPanels;
    });
  }, []);
  const panels = Object.entries({ base: basePanel, ...nestedPanels });
  const [topId, topPanel] = panels.at(-1)!;

  // A covered field would otherwise keep the keyboard.
  useEffect(() => {
    if (topId !== 'base') Keyboard.dismiss();
  }, [topId]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => topPanel.onClose()}
    >
      <SheetModalContext value={setNestedPanel}>
        {panels.map(([id, panel]) => (
          <KeyboardAvoidingView
            key={id}
            aria-hidden={id !== topId}
            behavior="padding"
            style={styles.backdrop}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => panel.onClose()}
              style={StyleSheet.absoluteFill}
            />
            <SheetPanel {...panel} />
          </KeyboardAvoidingView>
        ))}
      </SheetModalContext>
    </Modal>
  );
}

const makeStyles = createStyles(({ colors }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
}));
