// Checks of whatever screen is showing.
import axe from 'axe-core';

import { TYPE } from '../../src/Theme/metrics.js';

/** The serious and critical findings of axe. */
export async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
}

/** Runs in the page. */
async function findCutOff(scales) {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const { parentElement } = walker.currentNode;
    if (
      parentElement.checkVisibility() &&
      !parentElement.closest('svg, select, [aria-hidden=true]')
    ) {
      texts.push(walker.currentNode);
    }
  }

  // A browser has no font scale, so this does what a phone's setting does.
  const enlarged = [...new Set(texts.map((text) => text.parentElement))]
    // The bars' titles ignore that setting, as do words fitted to the dial.
    .filter((element) => !element.closest('h1, [role=tab]'))
    .filter(({ style }) => !style.fontSize)
    .map((element) => [
      element,
      parseFloat(getComputedStyle(element).fontSize),
    ]);
  enlarged.forEach(([element, size]) => {
    element.style.fontSize = `${size * (scales[size] ?? 1)}px`;
  });

  // What is fitted to its room learns of the new size a few frames later.
  for (let frame = 0; frame < 6; frame++) {
    await new Promise(requestAnimationFrame);
  }

  function isClipped(text) {
    const range = document.createRange();
    range.selectNode(text);
    const box = range.getBoundingClientRect();
    // Glyph boxes overhang their line a little.
    const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 5;
    let scrollsX = false;
    let scrollsY = false;
    for (let frame = text.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const edge = frame.getBoundingClientRect();
      const isOutX = box.left < edge.left - 1 || box.right > edge.right + 1;
      const isOutY =
        box.top < edge.top - slack || box.bottom > edge.bottom + slack;
      if (
        (isOutX && !scrollsX && overflowX === 'hidden') ||
        (isOutY && !scrollsY && overflowY === 'hidden')
      ) {
        return true;
      }
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
    }
    return false;
  }

  const cutOff = texts
    .filter((text) => text.isConnected && isClipped(text))
    .map((text) => text.data);
  enlarged.forEach(([element]) => {
    element.style.fontSize = '';
  });
  return cutOff;
}

const LARGEST = Object.fromEntries(
  Object.values(TYPE).map(({ fontSize, maxScale }) => [fontSize, maxScale]),
);

/** The texts that are cut off, at the usual size and at the largest. */
export async function cutOffTexts(page) {
  const usual = await page.evaluate(findCutOff, {});
  const large = await page.evaluate(findCutOff, LARGEST);
  return [...usual, ...large.map((text) => `when large: ${text}`)];
}

/** The words that are too long for their line, and so break in the middle. */
export function brokenWords(page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();
    const broken = [];
    while (walker.nextNode()) {
      const text = walker.currentNode;
      for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (range.getClientRects().length > 1) {
          broken.push(word);
        }
      }
    }
    return broken;
  });
}
