import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderProps = {
  title?: string;
  subtitle?: string;
  onBack?(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A card that overlaps the header's lower edge, which is then rounded. */
  overlap?: ReactNode;
  /** Content under the title row, on the dark background. */
  children?: ReactNode;
};

const OVERLAP_HEIGHT = 28;

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
  overlap,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);

  return (
    <View>
      <View style={[styles.header, overlap ? styles.rounded : null]}>
        {(title !== undefined || onBack) && (
          <View style={styles.titleRow}>
            {onBack && (
              <IconButton
                icon="chevron-back"
                accessibilityLabel={t('actions.back')}
                color="onHeader"
                onPress={onBack}
                style={styles.backButton}
              />
            )}
            {leading}
            <View style={styles.titles}>
              {title ? (
                <Text role="heading" variant="subheading" color="onHeader" numberOfLines={1}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {trailing}
          </View>
        )}
        {children}
      </View>
      {overlap ? <View style={styles.overlap}>{overlap}</View> : null}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  header: {
    backgroundColor: colors.header,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
  rounded: {
    paddingBottom: OVERLAP_HEIGHT + spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  backButton: { marginHorizontal: -spacing.md },
  titles: { flex: 1 },
  overlap: { marginTop: -OVERLAP_HEIGHT, paddingHorizontal: spacing.lg },
}));
