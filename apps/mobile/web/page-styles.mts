import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runnerImport, type Plugin } from 'vite';
import type * as Theme from '../src/theme/colors';

const FONT_PACKAGE = '@fontsource-variable/bricolage-grotesque';
const weights = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };

/** One variable font, held to a weight under each of the names that phones know the faces by. */
function fontFaces(): string[] {
  const faces = readFileSync(
    createRequire(import.meta.url).resolve(`${FONT_PACKAGE}/wght.css`),
    'utf8',
  );
  return Object.entries(weights).map(([name, weight]) =>
    faces
      .replaceAll(/font-family:[^;]+/g, `font-family: BricolageGrotesque-${name}`)
      .replaceAll(/font-weight:[^;]+/g, `font-weight: ${weight}`)
      .replaceAll('url(./', `url(${FONT_PACKAGE}/`),
  );
}

const colors = ({ page, text, accent }: Theme.Colors) =>
  `:root { --page: ${page}; --text: ${text}; --accent: ${accent}; }`;

/** Puts the styles into the page itself, so that its first answer is enough to draw it. */
export function pageStyles(): Plugin {
  return {
    name: 'page-styles',
    transformIndexHtml: {
      order: 'pre',
      async handler() {
        const theme = join(import.meta.dirname, '../src/theme/colors.ts');
        const { palettes } = (await runnerImport<typeof Theme>(theme)).module;
        const rules = [
          colors(palettes.light),
          `@media (prefers-color-scheme: dark) { ${colors(palettes.dark)} }`,
          readFileSync(join(import.meta.dirname, 'page.css'), 'utf8'),
          ...fontFaces(),
        ];
        return [{ tag: 'style', children: rules.join('\n'), injectTo: 'head' }];
      },
    },
  };
}
