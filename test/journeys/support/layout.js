import { expect } from '@playwright/test';

const NARROWEST_WIDTH = 320;

/** Runs in the page, so it can use nothing outside itself. */
const listLayoutFaults = () => {
  const MIN_CONTROL_HEIGHT = 44;
  const CONTROL_SELECTOR =
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  // A word, an amount or a time between spaces. A longer token, such as a URL, may have to break.
  const TOKEN_PATTERN = /(?<!\S)([a-z]{2,14}|¥?\d[\d,:]+)(?![^\s.,])/gi;

  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  const scrollsHorizontally = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement));

  const isOffScreen = ({ parentElement }) =>
    Math.floor(parentElement.getBoundingClientRect().right) > innerWidth &&
    !scrollsHorizontally(parentElement);

  const listBrokenTokens = (textNode) =>
    Array.from(textNode.data.matchAll(TOKEN_PATTERN)).filter(({ index, 0: token }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + token.length);
      const boxes = Array.from(range.getClientRects()).filter(({ width }) => width > 0);
      return boxes.some(({ top }) => top !== boxes[0].top);
    });

  const elements = Array.from(document.body.querySelectorAll('*')).filter(isShown);
  const textNodes = elements
    .flatMap((element) => Array.from(element.childNodes))
    .filter((node) => node instanceof Text);
  const lowControls = elements.filter(
    (element) => element.matches(CONTROL_SELECTOR) && element.offsetHeight < MIN_CONTROL_HEIGHT,
  );
  return [
    ...textNodes.filter(isOffScreen).map(({ data }) => `Text is off screen: ${data}`),
    ...textNodes.flatMap(listBrokenTokens).map(([token]) => `Line breaks inside: ${token}`),
    ...lowControls.map(
      ({ ariaLabel, textContent }) => `Control is too low: ${ariaLabel ?? textContent}`,
    ),
  ];
};

/** Fails if the visible screen has a layout fault at the width of the narrowest phone. */
export const checkNarrowLayout = async (page, name) => {
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, width: NARROWEST_WIDTH });
  // Polled, because React lays the screen out again after the resize event.
  await expect.poll(() => page.evaluate(listLayoutFaults), `layout of ${name}`).toEqual([]);
  await page.setViewportSize(size);
};
