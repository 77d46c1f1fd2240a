import type { ComponentType } from 'react';
import { Dashboard } from '../screens/Dashboard';
import { Home } from '../screens/Home';
import { Search } from '../screens/Search';
import { Settings } from '../screens/Settings';
import type { IconName } from '../theme';
import type { RootScreenName } from '../types/routes';

export interface TabDefinition {
  name: RootScreenName;
  icon: IconName;
  rootScreen: ComponentType;
}

export const TABS: TabDefinition[] = [
  { name: 'Home', icon: 'house', rootScreen: Home },
  { name: 'Search', icon: 'search', rootScreen: Search },
  { name: 'Dashboard', icon: 'chartColumn', rootScreen: Dashboard },
  { name: 'Settings', icon: 'settings', rootScreen: Settings },
];
