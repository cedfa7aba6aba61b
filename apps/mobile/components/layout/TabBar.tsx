import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, spacing } from '@/theme';

const TABS = [
  { routeName: 'index', icon: 'map', labelKey: 'common.tabs.map' },
  { routeName: 'search', icon: 'search', labelKey: 'common.tabs.search' },
  { routeName: 'parcels', icon: 'bookmark-border', labelKey: 'common.tabs.parcels' },
  { routeName: 'account', icon: 'person-outline', labelKey: 'common.tabs.account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="badge" color={color} numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
});
