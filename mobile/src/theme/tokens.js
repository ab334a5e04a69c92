import { CALENDAR_COLORS } from '@takkyu/core/common/colors.js';

const sharedColors = {
  accent: '#FFBE1A',
  onAccent: '#000000',
  accentTint: 'rgba(255, 190, 26, 0.12)',
  accentBorder: 'rgba(255, 190, 26, 0.45)',
  alert: '#D92D20',
  onAlert: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  logoBackground: '#111111',
  logoForeground: '#FFFFFF',
  qrBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const palettes = {
  dark: {
    ...sharedColors,
    page: '#000000',
    card: '#111111',
    raised: '#1C1C1C',
    hairline: 'rgba(255, 255, 255, 0.1)',
    inputBorder: 'rgba(255, 255, 255, 0.2)',
    text: '#FFFFFF',
    secondary: '#A6ADB7',
    accentText: '#FFBE1A',
    good: '#34D27B',
    bad: '#FF7066',
    info: '#5AB0FF',
  },
  light: {
    ...sharedColors,
    page: '#F4F5F7',
    card: '#FFFFFF',
    raised: '#E9EBEF',
    hairline: 'rgba(0, 0, 0, 0.1)',
    inputBorder: 'rgba(0, 0, 0, 0.2)',
    text: '#111418',
    secondary: '#565E6B',
    accentText: '#805500',
    good: '#0A7340',
    bad: '#B92318',
    info: '#145FB8',
  },
};

export const avatarColors = Object.values(CALENDAR_COLORS);

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, full: 999 };

export const fontSizes = {
  cell: 11,
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 24,
  code: 28,
  brand: 36,
  hero: 44,
};

export const sizes = { touchTarget: 48, field: 50, button: 52, floatingButton: 56 };

// One family per weight: Android falls back to the system font when fontWeight is set.
export const fontFamilies = {
  en: {
    regular: 'Outfit-Regular',
    medium: 'Outfit-Medium',
    semiBold: 'Outfit-SemiBold',
    bold: 'Outfit-Bold',
    figure: 'Outfit-ExtraBold',
  },
  ja: {
    regular: 'ZenKakuGothicNew-Medium',
    medium: 'ZenKakuGothicNew-Medium',
    semiBold: 'ZenKakuGothicNew-Bold',
    bold: 'ZenKakuGothicNew-Bold',
    figure: 'Outfit-ExtraBold',
  },
};

/** Appends an alpha channel to a #RRGGBB colour. `opacity` is 0 to 1. */
export const applyOpacity = (hexColor, opacity) =>
  hexColor +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
