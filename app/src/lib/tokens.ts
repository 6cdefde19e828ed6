/** The look in values. LOOK.md explains it. */

export const color = {
  page: '#FFFFFF',
  ink: '#111111',
  secondary: '#636368',
  field: '#F2F2F7',
  disabled: '#E9E9EB',
  hairline: 'rgba(0, 0, 0, 0.1)',
  outline: 'rgba(0, 0, 0, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  badge: 'rgba(0, 0, 0, 0.6)',
  danger: '#BF3036',
  dangerWash: '#FDF0F0',
  highlight: '#FFE9A8',
  success: '#30D158',
  warning: '#FF9500',
  transparent: 'transparent',

  darkPage: '#000000',
  darkSurface: '#1C1C1E',
  onDark: '#FFFFFF',
  secondaryOnDark: '#A9A9B0',
  hairlineOnDark: 'rgba(255, 255, 255, 0.14)',
  outlineOnDark: 'rgba(255, 255, 255, 0.35)',
  dangerOnDark: '#FF6B6B',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 20, xl: 24, full: 999 } as const;

export const size = {
  hairline: 1,
  touch: 44,
  button: 54,
  header: 56,
  icon: 22,
  /** Forms and sheets stay this narrow on a wide screen. */
  form: 480,
  /** The widest column of running text. */
  reading: 680,
} as const;

export const floatingShadow = '0 4px 12px rgba(0, 0, 0, 0.2)';
