export { CrashScreen } from './CrashScreen';
export { NAVIGATION_THEME } from './navigationTheme';
export { RoleTabs } from './RoleTabs';
export { SessionSync } from './SessionSync';
