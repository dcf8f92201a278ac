// The values of LOOK.md. Screens take every colour, size and typeface from here.

export const color = {
  paper: '#FFFFFF',
  ground: '#EEF1F5',
  text: '#111820',
  textMuted: '#404B58',
  border: '#6B7785',
  rule: '#CFD6DE',
  action: '#0B4A8F',
  actionPressed: '#07315F',
  actionTint: '#E2ECF8',
  danger: '#8B0000',
  dangerTint: '#FBECEA',
  warning: '#5F3B00',
  warningTint: '#FFF3D1',
  doubt: '#FFC233',
  removed: '#D55E00',
  added: '#0033CC',
  scrim: 'rgba(17, 24, 32, 0.6)',
} as const;

export const font = {
  regular: 'IBMPlexSans_400Regular',
  strong: 'IBMPlexSans_600SemiBold',
} as const;

export const type = {
  display: { fontFamily: font.strong, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: font.strong, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: font.strong, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: font.strong, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: font.strong, fontSize: 13, lineHeight: 18, letterSpacing: 0.4 },
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const size = {
  target: 56,
  mainTarget: 64,
  /** In and above the table of a wide window, which has to show many rows. */
  denseTarget: 44,
  tableRow: 36,
  icon: 24,
  radius: 4,
  line: 1.5,
  /** Forms and lists stop growing here, where the usual chips fit on one line. */
  column: 820,
  /** From this window width the map and the weld sit side by side. */
  wideWindow: 900,
  /** Under this height, and from this width, bars stand beside the content. */
  shortWindow: 500,
  sidewaysWindow: 640,
  sideBar: 328,
} as const;
