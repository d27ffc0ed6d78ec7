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

/** For people's names and initials. */
const peopleOnLight = {
  clay: '#8A3B24',
  olive: '#56560F',
  moss: '#2C5E2E',
  teal: '#125C5A',
  slate: '#28557F',
  iris: '#4F4A94',
  mauve: '#74407F',
  rose: '#8A3558',
};
type PeopleColors = typeof peopleOnLight;

const peopleOnDark: PeopleColors = {
  clay: '#E0A088',
  olive: '#C2BE78',
  moss: '#94C495',
  teal: '#7CC2BC',
  slate: '#8FB8E0',
  iris: '#B0ABE8',
  mauve: '#CFA3D9',
  rose: '#E39DB6',
};

export const personColors = Object.keys(peopleOnLight) as (keyof PeopleColors)[];

/** It depends on the id alone, so it is the same in every chat and on every device. */
export function personColor(userId: string): ColorName {
  return personColors[parseInt(userId.slice(-4), 16) % personColors.length] ?? 'muted';
}

const light = {
  ...everywhere,
  ...peopleOnLight,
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
  ...peopleOnDark,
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
  // Colours that are dark enough for amber could not be told apart.
  ...Object.fromEntries(personColors.map((name) => [name, everywhere.onAccent])),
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
