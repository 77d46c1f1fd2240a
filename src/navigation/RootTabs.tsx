import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { colors } from '../theme';
import type { RootScreenName } from '../types/routes';
import { CapsuleTabBar } from './CapsuleTabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<Record<`${RootScreenName}Tab`, undefined>>();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function renderTabBar(props: BottomTabBarProps) {
  return <CapsuleTabBar {...props} />;
}

export function RootTabs() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(tab => (
          <Tabs.Screen key={tab.name} name={`${tab.name}Tab`}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
