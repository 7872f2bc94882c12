/** Colors that are the same in both themes: the green surfaces, and what lies over a photo. */
const fixedColors = {
  gradientStart: '#2E7D32',
  gradientEnd: '#1B5E20',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EEF8EF',
  onPrimaryAccent: '#DDFF99',
  onPrimarySurface: '#144A19',
  accent: '#AEEA00',
  onAccent: '#1E3A0E',
  camera: '#0E1710',
  cameraControl: '#2F3731',
  onCamera: '#FFFFFF',
  photoScrim: 'rgba(10, 20, 12, 0.78)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAF7',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F6F1',
  track: '#E9EFE6',
  trackThumb: '#FFFFFF',
  border: '#EAF0E7',
  borderStrong: '#D7E2D4',
  text: '#15291A',
  textSecondary: '#5C6B5E',
  primary: '#2E7D32',
  primaryText: '#1B5E20',
  tint: '#E6F4E9',
  error: '#B91C1C',
  errorSurface: '#FEF2F2',
  warning: '#854D0E',
  warningSurface: '#FEF3C7',
  backdrop: 'rgba(10, 20, 12, 0.45)',
  shadow: 'rgba(21, 41, 26, 0.06)',
  shadowStrong: 'rgba(27, 94, 32, 0.2)',
  seriesMuted: '#B4BFB5',
  series: ['#0072B2', '#2E7D32', '#D55E00', '#7C3AED', '#C2185B', '#00838F', '#9A7400', '#5D4037'],
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, 'series'>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0E1710',
  surface: '#18241A',
  surfaceMuted: '#202F23',
  track: '#202F23',
  trackThumb: '#34483A',
  border: '#253427',
  borderStrong: '#3A4D3D',
  text: '#EDF4EC',
  textSecondary: '#A7B7A9',
  primary: '#7BC67F',
  primaryText: '#9EDDA2',
  tint: '#1E3A24',
  error: '#FCA5A5',
  errorSurface: '#3B1A1A',
  warning: '#FCD97A',
  warningSurface: '#3A2E0E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  shadowStrong: 'rgba(0, 0, 0, 0.45)',
  seriesMuted: '#4F6152',
  series: ['#56B4E9', '#7BC67F', '#FF9A4D', '#B79CFF', '#FF8AB8', '#4DD8D0', '#E8CC4D', '#CDB0A4'],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  photo: 14,
  control: 16,
  row: 20,
  card: 24,
  hero: 30,
  sheet: 32,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  tabBar: 80,
  formMaxWidth: 720,
} as const;

export const breakpoints = {
  /** Below this width, divided by the font scale, controls that share a row are stacked. */
  narrow: 380,
  /** From this width, grids have two columns. */
  medium: 600,
  /** From this width, the tab bar is a rail. */
  wide: 900,
  /** Below this height, as on a phone in landscape, the tab bar is a rail too. */
  short: 500,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  display: 'Poppins_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.display, fontSize: 46, lineHeight: 58, letterSpacing: -1 },
  display: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
