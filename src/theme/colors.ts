const sharedColors = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  primaryDivider: 'rgba(255, 255, 255, 0.25)',
  successFill: '#2e7d32',
  dangerFill: '#d32f2f',
  scrim: 'rgba(0, 0, 0, 0.5)',
  photoBackground: '#000000',
  photoOverlay: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export const lightPalette = {
  ...sharedColors,
  link: '#1565c0',
  primaryTint: '#e3f0fc',
  background: '#f5f5f5',
  card: '#ffffff',
  text: '#212121',
  textSecondary: '#666666',
  textDisabled: '#9e9e9e',
  divider: '#e6e6e6',
  inputBorder: '#8c8c8c',
  neutralTint: '#eeeeee',
  danger: '#c62828',
  dangerTint: '#fdecea',
  success: '#256d2a',
  successTint: '#e6f4e7',
  warning: '#8a4b00',
  warningTint: '#fff1d6',
  inverseSurface: '#323232',
  onInverseSurface: '#ffffff',
  travel: '#1976d2',
  travelTint: '#dfecf9',
  materials: '#d84c00',
  materialsTint: '#fce7db',
  food: '#2e7d32',
  foodTint: '#e2ede2',
  tools: '#7b4fc9',
  toolsTint: '#ece6f7',
  fuel: '#00838f',
  fuelTint: '#dbeeef',
  other: '#607d8b',
  otherTint: '#e9edef',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...sharedColors,
  link: '#90caf9',
  primaryTint: '#15304a',
  background: '#121212',
  card: '#1e1e1e',
  text: '#e8e8e8',
  textSecondary: '#a8a8a8',
  textDisabled: '#6b6b6b',
  divider: '#333333',
  inputBorder: '#757575',
  neutralTint: '#2c2c2c',
  danger: '#ff8a80',
  dangerTint: '#3d1f1d',
  success: '#81c784',
  successTint: '#1c3320',
  warning: '#ffcc80',
  warningTint: '#3a2c12',
  inverseSurface: '#e8e8e8',
  onInverseSurface: '#212121',
  travel: '#64b5f6',
  travelTint: '#1b2e40',
  materials: '#ff9e66',
  materialsTint: '#3f2818',
  food: '#81c784',
  foodTint: '#1f3222',
  tools: '#b79cf0',
  toolsTint: '#2f2743',
  fuel: '#4dd0e1',
  fuelTint: '#163336',
  other: '#b0bec5',
  otherTint: '#2b3236',
};

/** Each tone pairs a text colour with the tint that it is readable on. */
export const TONE_COLORS = {
  primary: {foreground: 'link', background: 'primaryTint'},
  neutral: {foreground: 'textSecondary', background: 'neutralTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof TONE_COLORS;
