import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const press = (scope: Scope, name: Name) => button(scope, name).click();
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

/** A chat's row in the Groups or Direct list. */
export const chatRow = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

export const openChat = (page: Page, name = 'Family') => chatRow(page, name).click();
