import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      <TextInput
        accessibilityLabel={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const makeStyles = createStyles(({ colors, fonts, sizes, spacing, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 100,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
