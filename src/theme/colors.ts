const shared = {
  primary: '#155DFC',
  onPrimary: '#FFFFFF',
  activeIcon: '#2B7FFF',
  success: '#00C951',
  warning: '#FF6900',
  danger: '#FB2C36',
  stopTop: '#E7000B',
  stopBottom: '#C10007',
  backdrop: 'rgba(4,5,9,0.66)',
  toast: 'rgba(9,9,11,0.9)',
  /** Behind a photo or the camera, in both schemes. */
  picture: '#09090B',
  onPicture: '#FAFAFA',
  overPicture: 'rgba(9,9,11,0.75)',
  mapRobot: '#4D9CF5',
  mapPlan: '#4D9CF5',
  mapGoal: '#34C759',
  mapHeading: '#FFD60A',
  mapLaser: '#FB2C36',
  mapObstacle: '#8200DB',
  mapTooNear: 'rgba(173,70,255,0.3)',
  clear: 'transparent',
};

const light = {
  ...shared,
  page: '#FAFAFA',
  card: '#FFFFFF',
  well: '#F4F4F5',
  button: '#E4E4E7',
  selectedFill: '#D4E5F9',
  floating: '#FAFAFA',
  text: '#09090B',
  secondText: 'rgba(9,9,11,0.72)',
  faintText: 'rgba(9,9,11,0.62)',
  border: 'rgba(9,9,11,0.15)',
  divider: 'rgba(9,9,11,0.1)',
  primaryText: '#1447E6',
  successText: '#016630',
  warningText: '#9F2D00',
  dangerText: '#C10007',
  dishCentre: '#F4F4F5',
  dishRim: '#D4D4D8',
};

export type Colors = typeof light;

const dark: Colors = {
  ...shared,
  page: '#09090B',
  card: '#18181B',
  well: '#09090B',
  button: '#2A2A2E',
  selectedFill: '#1F3047',
  floating: '#121215',
  text: '#FAFAFA',
  secondText: 'rgba(250,250,250,0.72)',
  faintText: 'rgba(250,250,250,0.6)',
  border: 'rgba(250,250,250,0.15)',
  divider: 'rgba(250,250,250,0.1)',
  primaryText: '#8EC5FF',
  successText: '#05DF72',
  warningText: '#FFB86A',
  dangerText: '#FF8A8D',
  dishCentre: '#232326',
  dishRim: '#09090B',
};

export const SCHEMES = { light, dark };
export type Scheme = keyof typeof SCHEMES;

export type Tone = 'plain' | 'second' | 'faint' | 'primary' | 'success' | 'warning' | 'danger';

/** The colour of text and icons in each tone. */
export const TONE_ROLES: Record<Tone, keyof Colors> = {
  plain: 'text',
  second: 'secondText',
  faint: 'faintText',
  primary: 'primaryText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
};
