import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../../components/icon';
import { Text } from '../../../components/text';

const TAB_BAR_HEIGHT = 58;

const TABS: { name: string; title: string; icon: IconName; focusedIcon: IconName }[] = [
  { name: 'index', title: 'Dashboard', icon: 'home-outline', focusedIcon: 'home' },
  { name: 'invoices', title: 'Invoices', icon: 'document-text-outline', focusedIcon: 'document-text' },
  { name: 'wallet', title: 'Wallet', icon: 'wallet-outline', focusedIcon: 'wallet' },
  { name: 'expenses', title: 'Expenses', icon: 'receipt-outline', focusedIcon: 'receipt' },
  { name: 'more', title: 'More', icon: 'grid-outline', focusedIcon: 'grid' },
];

export default function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'primary' : 'textMuted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="tabLabel"
                color={focused ? 'primary' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
