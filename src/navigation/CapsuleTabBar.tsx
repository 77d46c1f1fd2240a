import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/atoms/AppText';
import { Icon } from '../components/atoms/Icon';
import { TapGuard } from '../components/atoms/TapGuard';
import { Touchable } from '../components/atoms/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors, layout, radii, sizes, spacing } from '../theme';
import type { StackParams } from '../types/routes';
import { TABS } from './tabs';

const SCREENS_WITHOUT_TAB_BAR: string[] = [
  'Study',
  'TestResults',
  'CardEditor',
] satisfies (keyof StackParams)[];

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Takes its own space beneath the screens, and owns the bottom safe-area inset for all of them. */
export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const activeRoute = state.routes[state.index];
  const screenName = activeRoute && getFocusedRouteNameFromRoute(activeRoute);

  if (isKeyboardVisible) {
    return null;
  }
  if (screenName && SCREENS_WITHOUT_TAB_BAR.includes(screenName)) {
    return <View style={[styles.footerInset, { height: insets.bottom }]} />;
  }

  function selectTab(index: number): void {
    const route = state.routes[index];
    // On the focused tab, the stack handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route && route !== activeRoute) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[
        layout.column,
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View role="tablist" style={styles.capsule}>
        <TapGuard>
          {TABS.map(({ name, icon }, index) => {
            const isActive = index === state.index;
            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                aria-label={name}
                aria-selected={isActive}
                onPress={() => selectTab(index)}
                style={[styles.tab, isActive && styles.activeTab]}
              >
                <Icon name={icon} color={isActive ? 'dark' : 'captionOnDark'} />
                {isActive && (
                  <AppText variant="strongCaption" color="dark" maxFontSizeMultiplier={1.2}>
                    {name}
                  </AppText>
                )}
              </Touchable>
            );
          })}
        </TapGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footerInset: { backgroundColor: colors.surface },
  container: { paddingHorizontal: 14, paddingTop: spacing.sm },
  capsule: {
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.dark,
    boxShadow: `0 8px 24px ${colors.limeShadow}`,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.darkRaised,
  },
  activeTab: { backgroundColor: colors.lime },
});
