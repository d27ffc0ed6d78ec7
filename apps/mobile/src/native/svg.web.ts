// A browser draws these itself, and is spared the library's parsers.
export const Svg = 'svg';
export const Path = 'path';
