export const colors = {
  page: '#F8F9FC',
  surface: '#FFFFFF',
  outline: '#E5E5EA',
  quiet: '#F2F2F7',
  inputOutline: '#8E8E93',
  scrim: 'rgba(13, 17, 43, 0.5)',

  heading: '#1A2151',
  body: '#1C1F2A',
  caption: '#636366',
  link: '#4D7010',

  dark: '#0D112B',
  darkRaised: '#292C44',
  captionOnDark: '#B6B8C6',

  lime: '#94C23C',
  paleLime: '#DFFFA0',
  limeShadow: 'rgba(148, 194, 60, 0.22)',

  mastered: '#5F8A16',
  learning: '#C9E78A',
  tests: '#0060CC',

  blue: '#0060CC',
  green: '#1B7A35',
  orange: '#92400E',
  purple: '#8434B0',
  red: '#B42318',
};

export type ColorName = keyof typeof colors;

/** Backgrounds for the text colours of the same name. Each pair meets WCAG AA. */
export const tints = {
  blue: '#E5F1FF',
  green: '#E8F8EC',
  orange: '#FFF3E0',
  purple: '#F6ECFB',
  red: '#FFE5E5',
};

export type Tint = keyof typeof tints;
