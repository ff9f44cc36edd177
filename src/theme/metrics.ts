import { Platform } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xxl: 32 } as const;

export const radius = { chip: 8, button: 12, card: 16, full: 999 } as const;

export const size = {
  border: 1,
  /** The least that a thumb can hit. */
  target: 44,
  chip: 32,
  row: 52,
  bar: 56,
  stopWidth: 104,
  /** Stop with its margins. */
  stopStrip: 120,
  toolWidth: 92,
  /** The tools with their margins. */
  toolStrip: 108,
  toolHeight: 50,
  joystick: 128,
  tabletJoystick: 158,
  pip: 160,
  leastPip: 112,
  tabletPip: 280,
  /** The least that a screen's chips need beside the safety notices. */
  leastChips: 220,
  dialog: 380,
  wideDialog: 560,
  popover: 230,
  homeTile: 72,
  checkTitle: 100,
  statusDot: 9,
  stepMark: 28,
  stepSign: 14,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const DISABLED_OPACITY = 0.45;

/** Beyond the usual margin. Android takes a swipe from up to 40 dp of the edge for Back. */
export const STICK_INSET = Platform.OS === 'android' ? 40 - space.sm : 0;
