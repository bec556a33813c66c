import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colors, type TextVariant, useTheme } from '../theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the secondary and caption variants, otherwise to `text`. */
  color?: keyof Colors;
  align?: 'center' | 'right';
};

export const MAX_FONT_SCALE = 1.5;

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
