import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../constants/theme';
import { CrashScreen } from '../screens/CrashScreen';
import { Icon, TabBarContext } from '../ui';

const TABS = [
  { name: '(homes)', title: 'Homes', icon: 'home' },
  { name: 'upcoming', title: 'Upcoming', icon: 'calendar' },
  { name: 'shopping', title: 'Shopping', icon: 'cart' },
  { name: 'assistant', title: 'Assistant', icon: 'chatbubble' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function TabNavigator(): ReactElement {
  const { colors, sizes, typography } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <TabBarContext value>
      <Tabs
        unstable_screenErrorBoundary={CrashScreen}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.placeholder,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: typography.tabLabel,
          tabBarStyle: {
            height: sizes.tabBar + insets.bottom,
            backgroundColor: colors.surface,
            borderTopColor: colors.border,
          },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? 'text' : 'placeholder'}
                  size="lg"
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </TabBarContext>
  );
}
