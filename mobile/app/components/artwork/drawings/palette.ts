/** The artwork's colours, which are the same in light and dark mode. */
export const PALETTE = {
  background: '#FCFDBF',
  // Samples of reversed magma, from quiet to loud.
  peach: '#FEC98D',
  orange: '#FD9668',
  coral: '#F1605D',
  rose: '#CD4071',
  magenta: '#9E2F7F',
  purple: '#721F81',
  indigo: '#440F76',
  ink: '#180F3E',

  sun: '#FED596',
  white: '#FFFFFF',
  cream: '#FFFCF5',
  buff: '#FDEBD0',
  tawny: '#C67C4A',
  russet: '#A85A3E',
  umber: '#5C2A3E',
  lilac: '#C9A3CB',
  mauve: '#A87BB4',
  paleGreen: '#DDEDA6',
  lightGreen: '#A9D386',
  green: '#4C9F5E',
  darkGreen: '#1F6B4D',
} as const;
