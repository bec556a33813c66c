import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export type UnsavedChangesGuard = {
  isAsking: boolean;
  discardChanges(): void;
  keepEditing(): void;
  /** Lets the next navigation through; call it before leaving after a save. */
  allowLeaving(): void;
};

/** Holds back any navigation away from the screen; `UnsavedChangesSheet` asks the question. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
