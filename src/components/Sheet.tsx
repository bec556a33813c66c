import { type ReactElement, useContext, useId, useLayoutEffect } from 'react';

import { SheetModal, SheetModalContext } from './SheetModal';
import type { SheetPanelProps } from './SheetPanel';

type SheetProps = SheetPanelProps & { isVisible: boolean };

/**
 * A modal bottom sheet. One that opens over another must be rendered among that one's children,
 * and then shares its modal: iOS freezes when two nested modals close together.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  const id = useId();
  const setNestedPanel = useContext(SheetModalContext);

  useLayoutEffect(() => {
    if (isVisible) setNestedPanel?.(id, panelProps);
  });
  useLayoutEffect(() => {
    if (isVisible) return () => setNestedPanel?.(id, null);
    return undefined;
  }, [id, isVisible, setNestedPanel]);

  return isVisible && !setNestedPanel ? <SheetModal {...panelProps} /> : null;
}
