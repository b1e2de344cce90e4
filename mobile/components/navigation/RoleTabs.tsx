import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, type IconName } from '@/components/core';
import { COLORS } from '@/constants/design';
import { FONTS } from '@/constants/fonts';

const TAB_BAR_HEIGHT = 58;
// Four labels share 320 dp, so they cannot follow the font scale all the way.
const MAX_LABEL_FONT_SCALE = 1.2;

interface Tab {
  /** The file name of the route. */
  name: string;
  title: string;
  icon: IconName;
  badge?: { count: number; description: string };
}

const SETTINGS_TAB: Tab = { name: 'settings', title: 'Settings', icon: 'settings' };

/** The tabs of one role, followed by Settings. */
export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: COLORS.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: styles.badge,
        // The badge has a fixed height, which would clip a scaled count.
        tabBarAllowFontScaling: false,
      }}
    >
      {[...tabs, SETTINGS_TAB].map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: badge ? `${title}, ${badge.count} ${badge.description}` : title,
            tabBarBadge: badge?.count,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
            tabBarLabel: ({ color }) => (
              <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={{ color }}>
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  badge: { end: -9, fontFamily: FONTS.bold, fontSize: 11, color: COLORS.background },
});
