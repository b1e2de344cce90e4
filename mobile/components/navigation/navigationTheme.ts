import { DarkTheme, type Theme } from 'expo-router';
import { COLORS } from '@/constants/design';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.selection,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.divider,
    notification: COLORS.selectionStrong,
  },
};
