export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  large: 48,
  huge: 64,
};

export const radius = { none: 0, card: 4 };

export const line = { hair: 1, icon: 1.5, bold: 2, quote: 3 };

export const opacity = { disabled: 0.5, pressed: 0.7 };

export const duration = {
  fade: 150,
  sheet: 240,
  toast: 2500,
  errorToast: 5000,
  undoToast: 7000,
  highlight: 1600,
};

export const size = {
  target: 44,
  mouseTarget: 32,
  button: 48,
  floatingButton: 52,
  bar: 56,
  row: 64,
  settingsRow: 52,
  /** The least width that a row's buttons leave to the rest of it. */
  rowBesideButtons: 148,
  /** The app's width in a wide window. */
  column: 560,
  /** A text file's width in a wide window. */
  textPage: 840,
  /** A longer caption scrolls, and leaves its photo in view. */
  photoCaption: 116,
  /** A comfortable width for a centred sentence. */
  prose: 320,
  multilineField: 72,
  bullet: 6,
  badge: 20,
  checkbox: 22,
  iconBox: 36,
  logo: 72,
  qrCode: 176,
  icon: { tiny: 12, small: 16, medium: 20, regular: 24, large: 32 },
  avatar: { small: 28, medium: 36, row: 44, tile: 64, large: 88 },
  toggle: { width: 44, height: 24, thumb: 16 },
  sheetHandle: { width: 36, height: 3 },
  progressBar: 3,
};

export const chat = {
  /** The most of the list's width that a bubble takes. */
  bubbleShare: 0.82,
  mediaWidth: 252,
  photoGap: 2,
  pagePreviewHeight: 120,
  trayTile: 72,
  trayDocumentWidth: 176,
  reactionChip: 28,
  panelMaxHeight: 156,
  composerMaxHeight: 120,
  /** The least that a row's height adds to that of its lines of text. */
  rowPadding: 14,
  fileMinHeight: 56,
};
