const colors = {
  primary: '#A63A17',
  onPrimary: '#FFFFFF',
  tint: '#F3C9B8',
  text: '#1C1917',
  secondaryText: '#57534E',
  placeholder: '#78716C',
  background: '#F4F2F0',
  surface: '#FFFFFF',
  mutedSurface: '#ECEAE8',
  divider: '#D9D4CF',
  error: '#A61B1B',
  backdrop: 'rgba(28, 25, 23, 0.6)',
  shadow: 'rgba(28, 25, 23, 0.2)',
  viewfinder: '#000000',
};

/** Foreground and background pairs with a contrast of at least 4.5. */
const tones = {
  locked: { foreground: '#166534', background: '#DCF2E3' },
  unlocked: { foreground: '#7A4100', background: '#FFE7B8' },
  error: { foreground: colors.error, background: '#FBE0E0' },
  neutral: { foreground: colors.secondaryText, background: '#E4E1DE' },
  accent: { foreground: colors.text, background: colors.tint },
};

export { colors, tones };
