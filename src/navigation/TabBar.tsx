import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, useStyles, useTheme } from '../theme';
import type { ProjectTabParamList } from './routes';

const TAB_ICONS = { Map: 'map', List: 'list', Dashboard: 'stats-chart', More: 'grid' } as const;

export function TabBar({
  descriptors,
  insets,
  navigation,
  state,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  // The parcel sheet takes the tab bar's position while it is open.
  if (StyleSheet.flatten(focusedOptions?.tabBarStyle as ViewStyle)?.display === 'none') return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof ProjectTabParamList;
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={t(`tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon
              name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={colors[color]}
            />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              style={isActive && styles.activeLabel}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const makeStyles = createStyles(({ colors, fonts, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  activeLabel: { fontFamily: fonts.bold },
}));
