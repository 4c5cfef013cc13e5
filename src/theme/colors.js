const SHARED_COLORS = {
  secondaryFill: '#D43F00',
  positiveFill: '#047857',
  negativeFill: '#C81E1E',
  onFill: '#FFFFFF',
  onFillMuted: '#E6F0FF',
  onFillPositive: '#6EE7B7',
  premiumFill: '#FCD34D',
  onPremium: '#1E293B',
  // For content on white shapes, which stay white in dark mode.
  brand: '#0056D2',
  figureDisc: '#F3F8FF',
  overlayFill: 'rgba(15, 23, 42, 0.26)',
  overlayLight: 'rgba(255, 255, 255, 0.14)',
  overlayTrack: 'rgba(255, 255, 255, 0.3)',
  overlayDisc: 'rgba(255, 255, 255, 0.045)',
  scrim: 'rgba(8, 12, 22, 0.6)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  screenBackground: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  outlineMuted: '#E2E8F0',
  outline: '#7F8DA3',
  onSurface: '#1E293B',
  onSurfaceMuted: '#5A6A80',
  primaryFill: '#0056D2',
  primaryForeground: '#0056D2',
  primaryContainer: '#E6F0FA',
  secondaryForeground: '#B83A06',
  secondaryContainer: '#FFEFE0',
  positiveForeground: '#047857',
  positiveContainer: '#DCFCE7',
  negativeForeground: '#C81E1E',
  negativeContainer: '#FEF2F2',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  screenBackground: '#181A20',
  surface: '#23262F',
  surfaceMuted: '#2E323D',
  surfaceRaised: '#2E323D',
  outlineMuted: '#3A3F4C',
  outline: '#7A8496',
  onSurface: '#F9FAFB',
  onSurfaceMuted: '#A8B0BD',
  primaryFill: '#2B6DE8',
  primaryForeground: '#8AB4FF',
  primaryContainer: '#1F3152',
  secondaryForeground: '#FDBA74',
  secondaryContainer: '#43291A',
  positiveForeground: '#34D399',
  positiveContainer: '#15382D',
  negativeForeground: '#FA8F8F',
  negativeContainer: '#44232A',
};

export const LIGHT_GRADIENTS = {
  primary: ['#0A62E0', '#003D99'],
  work: ['#D43F00', '#BE2A0E'],
  rest: ['#0A62E0', '#0049B5'],
  paused: ['#475569', '#1E293B'],
  premium: ['#1E3163', '#0F172A'],
};

export const DARK_GRADIENTS = {
  primary: ['#1357C9', '#0B2F73'],
  work: ['#C43A00', '#9E230C'],
  rest: ['#1357C9', '#0B3585'],
  paused: ['#475569', '#2F3A4D'],
  premium: ['#2A3F78', '#1B2547'],
};

export const TIER_COLORS = {
  novice: { highlight: '#34D399', base: '#047857' },
  beginner: { highlight: '#4DA3FF', base: '#0056D2' },
  intermediate: { highlight: '#A78BFA', base: '#6D28D9' },
  advanced: { highlight: '#FB7185', base: '#BE123C' },
  athlete: { highlight: '#FBBF24', base: '#B45309' },
};

// Thumbnails are rendered with the light figure palette, so these also apply in dark mode.
export const THUMBNAIL_TINTS = {
  fullBody: '#E6F0FA',
  cardio: '#FFEFE0',
  legs: '#DFF7EA',
  core: '#EEEAFE',
  upperBody: '#FFE8EC',
  stretching: '#E0F5F7',
};

export const AVATAR_COLORS = ['#0056D2', '#D43F00', '#047857', '#6D28D9', '#BE123C', '#0E7490'];
export const MEDAL_COLORS = ['#FCD34D', '#E2E8F0', '#F5B07C'];
export const CONFETTI_COLORS = ['#FCD34D', '#FFFFFF', '#6EE7B7', '#FB9A5B', '#93C5FD'];
export const FLAME_COLORS = {
  active: { top: '#FFA21F', bottom: '#F4500F', core: '#FFE08A' },
  inactive: { top: '#A3B1C4', bottom: '#8291A8', core: '#E2E8F0' },
};
