import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ProjectTabScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../stores/useAppContext';

export type ParcelSelection = {
  parcelId: string | null;
  openParcel(parcelId: string): void;
  closeParcel(): void;
};

/** The parcel whose sheet is open. The sheet replaces the tab bar, and Back closes it. */
export function useParcelSelection(): ParcelSelection {
  const navigation = useNavigation<ProjectTabScreenProps<'Map' | 'List'>['navigation']>();
  const { toastStore } = useAppContext();
  const [parcelId, setParcelId] = useState<string | null>(null);
  const isOpen = parcelId !== null;
  const closeParcel = useCallback(() => setParcelId(null), []);

  const openParcel = useCallback(
    (id: string) => {
      // A toast would cover the sheet's buttons with another parcel's Undo.
      toastStore.getState().hideToast();
      Keyboard.dismiss();
      setParcelId(id);
    },
    [toastStore],
  );

  usePreventRemove(useIsFocused() && isOpen, closeParcel);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isOpen ? 'none' : 'flex' } });
  }, [navigation, isOpen]);

  return { parcelId, openParcel, closeParcel };
}
