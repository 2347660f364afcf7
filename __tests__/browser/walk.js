import {createInstance} from 'i18next';
import {languages} from '../../lib/app/languages';
import {photo} from '../photos';
import {button, expect, pickPhoto} from './helpers';

const EXERCISE = String.raw`## A ball thrown straight upwards

Find when the ball is back at the height $h=0$.

$$x ^ { 2 } - 5 x + 6 = 0$$

$$\frac{1}{2$$

$$v=\sqrt{2gh}+\vO$$`;

/**
 * Works the app in a language, finding each control by the key of its name.
 * `clicking` holds Playwright's options for a click.
 */
export function userOf(page, language, clicking = {}) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {[language]: {translation: languages[language]}},
  });
  const find = (role, key) =>
    page.getByRole(role, {name: translator.t(key), exact: true}).last();
  return {
    page,
    find,
    press: (key) => find('button', key).click(clicking),
    pick: (key) => find('radio', key).click(clicking),
    choose: (key) => find('menuitem', key).click(clicking),
    fill: (key, text) => find('textbox', key).fill(text),
    openTab: (key) =>
      page.getByRole('tab', {name: translator.t(key)}).click(clicking),
    openRow: (key) =>
      page
        .getByRole('dialog')
        .getByRole('button', {name: translator.t(key)})
        .first()
        .click(clicking),
  };
}

async function importing({page, find, press, fill}, see) {
  await expect(find('button', 'documents.create')).toBeVisible();
  await see('no documents');
  await press('documents.import');
  await see('empty import');
  await fill('importScreen.sourceField', EXERCISE);
  // A wide window shows the preview beside the source.
  const preview = find('radio', 'importScreen.preview');
  if (await preview.isVisible()) await preview.click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await see('import preview');
  await press('importScreen.import');
  await expect(find('button', 'canvas.addFormula')).toBeVisible();
  await see('canvas');
}

async function computing({page, press, pick, fill, openRow}, see) {
  await press('canvas.addFormula');
  await fill('formula.latex', 'x^2-5x+6=0');
  await see('formula editor');
  for (const sheet of ['formula.fullSize', 'online.search', 'online.ask']) {
    await press(sheet);
    await expect(page.getByRole('dialog')).toBeVisible();
    await see(sheet);
    await press('common.close');
  }
  await press('transform.title');
  await see('rules');
  await pick('transform.substitute');
  await see('substitute');
  await press('common.close');
  await press('solveSheet.title');
  await see('solve');
  await openRow('solveSheet.system');
  await see('linear system');
  await press('common.close');

  await fill('formula.latex', String.raw`T=2\pi\sqrt{\frac{l}{9.81}}`);
  await press('evaluating.title');
  await expect(page.getByRole('dialog')).toBeVisible();
  await fill('formula.latex', '1.5');
  await see('value prompt');
  await press('common.done');
  await see('result');
  await press('common.save');
}

async function writing({page, press, choose}, see) {
  await press('canvas.addText');
  await page.getByRole('textbox').fill('The **period** is $T$.');
  await see('text editor');
  await press('common.save');
  await press('common.more');
  await see('canvas menu');
  await choose('variables.title');
  await see('variables');
  await press('common.close');
}

async function drawing({page, find, press}, see) {
  await press('drawing.draw');
  await button(page, /#222222/).click();
  await see('drawing');
  await press('common.done');

  await pickPhoto(
    find('button', 'drawing.addImage'),
    await photo().jpeg().toBuffer(),
  );
  await page.getByTestId('item-image').press('Enter');
  await see('image editor');
  await page.keyboard.press('Escape');
}

async function graphing({page, press, pick, fill, openRow}, see) {
  await press('graph.add');
  await see('kinds of graph');
  await openRow('graph.title2d');
  await see('empty graph 2D');
  await press('graph.addFunction');
  await fill('formula.latex', String.raw`3\sin x`);
  await see('function editor');
  await press('common.done');
  await press('graph.trace');
  await see('graph 2D');
  await press('graph.place');

  await press('graph.add');
  await openRow('graph.title3d');
  await see('empty graph 3D');
  await press('graph3d.samples');
  await see('samples');
  await press('graph3d.sample.planet');
  await see('graph 3D');
  await button(page, / · /).first().click();
  await see('surface shape');
  await pick('graph3d.look');
  await see('surface look');
  await press('graph.place');
}

async function exporting({page, press}, see) {
  await press('canvas.export');
  for (const name of ['MATLAB', 'PNG', 'LaTeX', 'PDF']) {
    await page.getByRole('radio', {name}).click();
    await see(`export as ${name}`);
  }
  const downloading = page.waitForEvent('download');
  await press('exporting.download');
  await downloading;
  await press('common.back');
}

async function housekeeping({press, choose}, see) {
  await press('documents.new');
  await see('empty canvas');
  await press('common.more');
  await choose('common.rename');
  await see('rename');
  await press('common.cancel');
  await press('common.back');
  await see('documents');
  await press('settings.title');
  await see('settings');
  await press('settings.erase');
  await see('question');
  await press('common.cancel');
  await press('settings.licences');
  await see('licences');
  await press('common.back');
  await press('common.back');
}

async function studying({page, find, press, openTab}, see) {
  await openTab('calculator.title');
  await find('textbox', 'calculator.input').click();
  await page.keyboard.type('1/3=(1+2i)(3-i)');
  await see('calculator');
  await openTab('reference.title');
  await see('reference');
  await button(page, /^Insert/)
    .first()
    .click();
  await see('insert a formula');
  await press('common.close');
  await openTab('practice.title');
  await see('practice');
  await find('textbox', 'practice.answer').click();
  await page.keyboard.type('x-1');
  await see('answering');
  await press('practice.check');
  await see('verdict');
  await press('practice.showSolution');
  await see('solution');
  await press('common.close');
  await press('practice.attempts');
  await see('attempts');
}

/**
 * A walk through every screen and sheet, from a fresh install. Each leg goes on
 * from the last, and calls `see(name)` at each of its stops.
 */
export const LEGS = [
  importing,
  computing,
  writing,
  drawing,
  graphing,
  exporting,
  housekeeping,
  studying,
];
