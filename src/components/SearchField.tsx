import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

type SearchFieldProps = {
  value: string;
  onChangeText(value: string): void;
  placeholder: string;
  /** Uses the input colour, which stays visible on a card or a sheet. */
  isOnSurface?: boolean;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  value,
  onChangeText,
  placeholder,
  isOnSurface,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.field, isOnSurface && styles.onSurface]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          accessibilityLabel={t('actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const makeStyles = createStyles(({ colors, fonts, radius, spacing, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
}));
