import {button, expect} from './helpers';

export const formulas = (page) =>
  page.getByRole('button', {name: /^Formula: /});

export const texts = (page) => page.getByRole('button', {name: /^Text: /});

export const zoomReadout = (page) => page.getByRole('button', {name: /^Zoom/});

export const latexField = (page) =>
  page.getByRole('textbox', {name: 'LaTeX', exact: true});

export const choose = (page, name) =>
  page.getByRole('menuitem', {name}).click();

/** Writes a new formula, and presses one of the editor's buttons. */
export async function startFormula(page, latex, action) {
  await button(page, 'Add formula').click();
  await latexField(page).fill(latex);
  await button(page, action).click();
}

export const addFormula = (page, latex) => startFormula(page, latex, 'Save');

/** Writes in the maths sheet or dock that is open in `scope`. */
export async function enter(scope, latex) {
  await latexField(scope).fill(latex);
  await button(scope, 'Done').click();
}

export const answerPrompt = (page, name, latex) =>
  enter(page.getByRole('dialog', {name}), latex);

/** Where something is on the screen, once it has stopped moving. */
export async function boxOf(locator) {
  let box = null;
  await expect(async () => {
    const last = box;
    box = await locator.boundingBox();
    expect(box).toEqual(last);
  }).toPass({intervals: [200]});
  return {
    ...box,
    middle: {x: box.x + box.width / 2, y: box.y + box.height / 2},
  };
}

export const shifted = ({x, y}, right, down) => ({x: x + right, y: y + down});

export function expectNear(point, expected) {
  expect(Math.abs(point.x - expected.x), 'x').toBeLessThan(2);
  expect(Math.abs(point.y - expected.y), 'y').toBeLessThan(2);
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 6});
  await page.mouse.up();
}

/** Moves a finger along each [from, to]. Unless it is a fling, they rest before lifting. */
export async function swipe(page, strokes, {isFling = false, holdMs = 0} = {}) {
  const screen = await page.context().newCDPSession(page);
  // Events carry their own times, so that a busy machine changes no speed.
  let timestamp = Date.now() / 1000;
  const send = (type, part, seconds) => {
    timestamp += seconds;
    const touchPoints = strokes.map(([from, to], id) => ({
      id,
      ...shifted(from, part * (to.x - from.x), part * (to.y - from.y)),
    }));
    return screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
  };
  await send('touchStart', 0, 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 10; step++)
    await send('touchMove', step / 10.02, 0.01);
  await send('touchMove', 1, isFling ? 0.001 : 0.3);
  await send('touchEnd', 1, 0.001);
  await screen.detach();
}

export const longPress = (page, point) =>
  swipe(page, [[point, point]], {holdMs: 700});
