/** Colours for white paper, shared by the PDF and HTML renderers. */
export const PRINT_COLORS = {
  text: '#14171C',
  muted: '#5B636E',
  rule: '#D5D9DF',
  fill: '#F1F3F5',
  accent: '#E8690F',
  success: { text: '#14693F', fill: '#E4F6EC' },
  warning: { text: '#7A5600', fill: '#FDF3D6' },
  danger: { text: '#B3201F', fill: '#FDE7E7' },
};
