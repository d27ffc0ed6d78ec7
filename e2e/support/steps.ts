import type { Locator, Page } from 'playwright-core';
import { settled } from './inspect';

type Scope = Page | Locator;
type Name = string | RegExp;

/** By its whole name or, for a row or card, by one of its lines. */
export function button(scope: Scope, name: Name) {
  const line = ('page' in scope ? scope.page() : scope).getByText(name, { exact: true });
  return scope
    .getByRole('button', { name, exact: true })
    .or(scope.getByRole('button').filter({ has: line }));
}
export const press = (scope: Scope, name: Name) => button(scope, name).click();

/** Keeps `target` pressed until `result` shows, since a busy page can take a timed press for a tap. */
export async function holdUntil(target: Locator, result: Locator) {
  const { mouse } = target.page();
  await target.waitFor();
  await settled(target.page());
  await target.hover();
  await mouse.down();
  await result.waitFor();
  await mouse.up();
}

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const sheet = (page: Page) => page.getByRole('dialog');

// Screens further back in the stack stay in the page, hidden.
export const field = (scope: Scope, label: Name) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words).filter({ visible: true }).first();

export const see = (scope: Scope, words: Name) => text(scope, words).waitFor();
export const seeNo = (scope: Scope, words: Name) => text(scope, words).waitFor({ state: 'hidden' });

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

export const choice = (scope: Scope, name: Name) =>
  scope
    .getByRole('radio', { name })
    .or(scope.getByRole('checkbox', { name }))
    .or(scope.getByRole('switch', { name }));
export const choose = (scope: Scope, name: Name) => choice(scope, name).click();

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function pressInTurn(page: Page, ...names: Name[]) {
  for (const name of names) await press(page, name);
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await see(page, 'No connection');
}

export const goOnline = (page: Page) => page.context().setOffline(false);
