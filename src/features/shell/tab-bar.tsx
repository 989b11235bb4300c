import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

// iOS has no trait for `tablist` or `tab`. VoiceOver reads the buttons in a `tabbar` as tabs.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { routeName: 'index', href: '/', title: 'Today', icon: Sun },
  { routeName: 'history', href: '/history', title: 'History', icon: List },
  { routeName: 'trends', href: '/trends', title: 'Trends', icon: ChartLine },
  { routeName: 'settings', href: '/settings', title: 'Settings', icon: Settings },
];

export function TabBar({ state }: Pick<BottomTabBarProps, 'state'>): ReactNode {
  const router = useRouter();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  // A press selects its tab at once, and applies until the navigation state changes.
  const [press, setPress] = useState<{ routeName: string; state: typeof state }>();
  const selectedRouteName =
    press?.state === state ? press.routeName : state.routes[state.index]?.name;

  function selectTab(routeName: string, href: string): void {
    setPress({ routeName, state });
    router.navigate(href, { inTransition: true });
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {TABS.map(({ routeName, href, title, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName, href)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accentTint : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} size={22} />
            </View>
            <Text variant="compact" color={color}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
