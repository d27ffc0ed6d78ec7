import type { Page } from 'playwright-core';
import { afterAll, beforeAll } from 'vitest';
import { startSite } from '../../apps/api/test/fixtures';
import { appForTests } from './app-for-tests';
import { accessibilityFaults, layoutFaults, screenshot, settled } from './inspect';
import { livedInGroup } from './lived-in';
import { see } from './steps';
import { browserFont, textFaults } from './text';

/** Without a path, a screen is reached from the one before it. `words` show that it has loaded. */
export type Screen = [
  name: string,
  path: string | null,
  words: string,
  prepare?: (page: Page) => Promise<unknown>,
];

export const TOUR = { timeout: 600_000 };

const colorRules = ['color-contrast', 'link-in-text-block'];
const sizeRules = ['scrollable-region-focusable'];
const usual = { width: 390, height: 844 };
const small = { width: 360, height: 640 };

/** The first gets all of axe's rules, and the others only those that they could fail anew. */
const looks = [
  { name: '390-light', viewport: usual, colorScheme: 'light', font: 16, rules: undefined },
  { name: '390-dark', viewport: usual, colorScheme: 'dark', font: 16, rules: colorRules },
  { name: '360-dark', viewport: small, colorScheme: 'dark', font: 16, rules: sizeRules },
  { name: '360-large', viewport: small, colorScheme: 'light', font: 32, rules: sizeRules },
] as const;

/** An app for a test file, holding a group with some of everything in it. */
export function appForTour() {
  const app = appForTests({ LINK_PREVIEW_ALLOW: '127.0.0.1' });
  const world = {} as Awaited<ReturnType<typeof livedInGroup>> & { site };
  beforeAll(async () => {
    world.site = await startSite();
    Object.assign(world, await livedInGroup(app.server, world.site));
  });
  afterAll(() => world.site?.stop());
  return { app, world };
}

const isChosen = (name: string) => process.env.SCREENS?.split(',').includes(name) ?? true;

function leadsToChosen([[name], ...later]: Screen[]): boolean {
  return isChosen(name) || (later[0]?.[1] === null && leadsToChosen(later));
}

/** Reaches each screen once, and tells what is wrong with it in any of the looks. */
export async function tourFaults(page: Page, screens: Screen[]): Promise<string[]> {
  const setFont = await browserFont(page);
  const adopt = ({ viewport, colorScheme, font }: (typeof looks)[number]) =>
    Promise.all([
      page.setViewportSize(viewport),
      page.emulateMedia({ colorScheme }),
      setFont(font),
    ]);
  const faults: string[] = [];

  async function inspect(name: string) {
    for (const look of looks) {
      await adopt(look);
      await settled(page);
      await screenshot(page, `${look.name}-${name}`);
      const found = [
        ...(await accessibilityFaults(page, look.rules)),
        ...(await layoutFaults(page)),
        ...(await textFaults(page)),
      ];
      faults.push(...found.map((fault) => `${name}, ${look.name}: ${fault}`));
    }
  }

  for (const [index, [name, path, words, prepare]] of screens.entries()) {
    if (!leadsToChosen(screens.slice(index))) continue;
    try {
      await adopt(looks[0]);
      await (path ? page.goto(path) : settled(page));
      await see(page, words);
      await prepare?.(page);
      if (isChosen(name)) await inspect(name);
    } catch (error) {
      faults.push(`${name}: ${error}`);
    }
  }
  return faults;
}
