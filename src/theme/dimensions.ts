export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {control: 10, card: 12, sheet: 20, pill: 999} as const;

export const sizes = {
  touchTarget: 48,
  button: 50,
  header: 52,
  avatar: 42,
  photoTile: 80,
} as const;
