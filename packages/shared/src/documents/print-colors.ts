/** Colours for white paper, shared by every renderer of a document. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#14171C',
  muted: '#5B636E',
  rule: '#D5D9DF',
  fill: '#F1F3F5',
  accent: '#BF4F00',
  success: { text: '#14693F', fill: '#E4F6EC' },
  warning: { text: '#7A5600', fill: '#FDF3D6' },
  danger: { text: '#B3201F', fill: '#FDE7E7' },
};
