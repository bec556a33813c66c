import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button-role pressable that dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const { pressedOpacity } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }]}
      {...props}
    />
  );
}
