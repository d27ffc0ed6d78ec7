const everywhere = {
  accent: '#E5A645',
  accentPressed: '#C48A33',
  onAccent: '#14091A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Dark enough to carry `onPhoto` text over a white photo. */
  photoScrim: 'rgba(20, 9, 26, 0.72)',
  onPhoto: '#F2E9D8',
  /** Behind transparent pictures and document pages, whose ink is dark. */
  paper: '#FFFFFF',
  onPaper: '#3D3540',
  paperRule: '#E2DEE4',
  /** Each document type's usual colour, under `paper` lettering. */
  pdf: '#B3342A',
  docx: '#2B5BA8',
  xlsx: '#1F7145',
  pptx: '#B0540C',
  txt: '#5F555A',
  clear: 'transparent',
};

const light = {
  ...everywhere,
  page: '#F7EFDD',
  raised: '#EDE2CB',
  pressed: '#E2D6B9',
  text: '#14091A',
  muted: '#5F555A',
  accentText: '#7F4C00',
  danger: '#9E2A1B',
  /** The edge of a control, which must stand out more than a `rule`. */
  outline: '#857B78',
  rule: 'rgba(20, 9, 26, 0.15)',
  wash: 'rgba(20, 9, 26, 0.08)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...everywhere,
  page: '#0F0E12',
  raised: '#1B1A20',
  pressed: '#28252E',
  text: '#F2E9D8',
  muted: '#A29B91',
  accentText: everywhere.accent,
  danger: '#F2917F',
  outline: '#736E69',
  rule: 'rgba(242, 233, 216, 0.12)',
  wash: 'rgba(242, 233, 216, 0.06)',
};

const plum: Colors = { ...dark, page: '#14091A', raised: '#24142C', pressed: '#311D3B' };

/** The inside of one's own bubbles. */
const amber: Colors = {
  ...light,
  page: everywhere.accent,
  raised: everywhere.accent,
  pressed: '#D89A3C',
  muted: '#46301F',
  accentText: everywhere.onAccent,
  danger: '#5E1208',
  outline: '#63441F',
  rule: 'rgba(20, 9, 26, 0.28)',
};

export const palettes = { light, dark, plum, amber };
export type Scheme = keyof typeof palettes;
