import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const named = (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const heading = named('heading');
export const radio = named('radio');

export const press = (scope: Scope, name: Name) => button(scope, name).click();

/** Leaves out the screens behind this one, which stay in the page, hidden. */
export const text = (scope: Scope, words: Name) => scope.getByText(words).filter({ visible: true });
