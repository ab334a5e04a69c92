import { randomUUID } from 'node:crypto';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PASSWORD } from '../../support/users.js';
import { checkNarrowLayout } from './layout.js';

/** `name` matches exactly if it is a string. Use a RegExp for a row with more text. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the DOM, so this keeps only the text on the visible one. */
export const getText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .filter({ visible: true });

export const tapButton = (scope, name) => getButton(scope, name).click();

export const selectRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const confirmDialog = (page, buttonName) =>
  tapButton(page.getByRole('alertdialog'), buttonName);

const openPicker = (page, label) => tapButton(page, new RegExp(`^${label}[:：]`));

export const selectOption = async (page, label, optionName) => {
  await openPicker(page, label);
  await selectRadio(page.getByRole('dialog').last(), optionName);
};

/** `value` is YYYY-MM-DD for a date picker and HH:MM for a time picker. */
export const pickDateTime = async (page, label, value) => {
  await openPicker(page, label);
  await fillField(page, label, value);
  await tapButton(page, /^(Done|完了)$/);
};

/** Creates an account from the sign-in screen, which leads to profile setup. */
export const signUp = async (page) => {
  await selectRadio(page, 'Sign up');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', PASSWORD);
  await tapButton(page, 'Create account');
};

/**
 * Fails on a serious accessibility violation or a layout fault. Saves `name`.png if
 * SCREENSHOT_DIRECTORY is set.
 */
export const checkScreen = async (page, name) => {
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Keyboard scrolling applies to browsers only. A phone's screen reader scrolls any list.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(seriousViolations, `accessibility of ${name}`).toEqual([]);
  await checkNarrowLayout(page, name);
};
