import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control or the text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
