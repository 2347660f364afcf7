import {strFromU8, unzipSync} from 'fflate';
import sharp from 'sharp';
import {photo} from '../photos';
import {
  boxOf,
  dragMouse,
  formulas,
  latexField,
  shifted,
  swipe,
  texts,
} from './board';
import {exportAs} from './exporting';
import {button, expect, pickPhoto, radio, test} from './helpers';

const DEVICES = {
  'by touch on a phone': {
    options: {hasTouch: true, isMobile: true},
    press: (control) => control.tap(),
    drag: (page, from, to) => swipe(page, [[from, to]]),
    async write(page, latex, confirmation) {
      await latexField(page).fill(latex);
      await button(page, confirmation).tap();
    },
  },
  'by mouse and keyboard on a desktop': {
    options: {viewport: {width: 1280, height: 800}},
    press: (control) => control.click(),
    drag: dragMouse,
    async write(page, latex) {
      await latexField(page).press('ControlOrMeta+a');
      await page.keyboard.type(`${latex}\n`);
    },
  },
};

// The recogniser has misread the 6 as a b, and cut the last formula short.
const RECOGNISED = String.raw`## Exercise 4

Find where the curve meets the axis.

$$x ^ { 2 } - 5 x + b = 0$$

$$y = x ^ { 2 } - 5 x + \frac { 1 2 } { 2$$`;

const starting = (scope, words) => button(scope, new RegExp(`^${words}`));
const items = (page, kind) => page.getByTestId(`item-${kind}`);

const turnedPhoto = () => photo(6).jpeg().toBuffer();

/** Nothing but the photo is a pure green. */
async function expectPhotoIn({bytes}) {
  const pixels = await sharp(bytes).removeAlpha().raw().toBuffer();
  const isGreen = (green, at) =>
    at % 3 === 1 && green > 80 + Math.max(pixels[at - 1], pixels[at + 1]);
  expect(pixels.filter(isGreen).length).toBeGreaterThan(1000);
}

async function student(page, {press, write}) {
  const equation = formulas(page).first();
  const curve = starting(page, 'Formula: y');

  await test.step('imports what a photo app read', async () => {
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      RECOGNISED,
    );
    await press(button(page, 'Import LaTeX'));
    await press(button(page, 'Paste'));
    await expect(button(page, '1 repaired')).toBeVisible();
    await press(button(page, 'Import'));
    await expect(formulas(page)).toHaveCount(2);
  });

  await test.step('corrects the misread sign', async () => {
    await press(equation);
    await write(page, 'x^2-5x+6=0', 'Save');
    await expect(equation).toHaveAccessibleName(/plus,? 6/);
  });

  await test.step('transforms', async () => {
    await press(equation);
    await press(button(page, 'Transform'));
    await press(page.getByText('Factor the trinomial'));
    await expect(formulas(page)).toHaveCount(3);
  });

  await test.step('solves', async () => {
    await press(formulas(page).nth(1));
    await expect(latexField(page)).toHaveValue('(x-2)(x-3)=0');
    await press(button(page, 'Solve'));
    await press(starting(page, 'Solve equation'));
    await expect(
      button(page, /x,? equals,? 2.*x,? equals,? 3/),
    ).toBeInViewport();
  });

  await test.step('graphs', async () => {
    await press(curve);
    await press(button(page, 'Graph'));
    await press(button(page, 'Place on canvas'));
    await expect(items(page, 'graph2d')).toBeInViewport({ratio: 0.9});
    await expect(items(page, 'graph2d')).toBeFocused();
  });

  await test.step('exports', async () => {
    expect((await exportAs(page, 'PDF')).name).toBe('Exercise 4.pdf');
    expect(String((await exportAs(page, 'LaTeX')).bytes)).toMatch(
      /x\^2-5x\+6=0[^]*\(x-2\)\(x-3\)=0[^]*x ?= ?2[^]*tikzpicture/,
    );
  });
}

async function teacher(page, {press, drag, write}) {
  await test.step('writes the task', async () => {
    await press(button(page, 'Create'));
    await press(button(page, 'Add text'));
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type(
      '# Waves\n\nFind the period $T$ of **each** wave.',
    );
    await press(button(page, 'Save'));
    await press(button(page, 'Add formula'));
    await write(page, String.raw`T=\frac{2\pi}{3}`, 'Save');
    await expect(formulas(page)).toBeInViewport();
  });

  await test.step('draws a ring round the formula', async () => {
    await press(button(page, 'Draw'));
    await press(button(page, 'Ellipse'));
    const {middle} = await boxOf(formulas(page));
    await drag(page, shifted(middle, -60, -24), shifted(middle, 60, 24));
    await press(button(page, 'Done'));
  });

  await test.step('adds a photo', async () => {
    await pickPhoto(button(page, 'Add image'), await turnedPhoto());
    await expect(items(page, 'image')).toBeInViewport();
  });

  await test.step('adds a graph', async () => {
    await press(button(page, 'Add graph'));
    await press(starting(page, 'Graph 2D'));
    await press(button(page, 'Add function'));
    await write(page, String.raw`2\sin 3x`, 'Done');
    await press(button(page, 'Place on canvas'));
    await expect(items(page, 'graph2d')).toBeInViewport({ratio: 0.9});
  });

  await test.step('finds it all after a reload', async () => {
    await page.reload();
    await expect(texts(page)).toHaveCount(1);
    for (const kind of ['formula', 'shape', 'image', 'graph2d'])
      await expect(items(page, kind)).toHaveCount(1);
  });

  await test.step('exports all four formats', async () => {
    const pdf = await exportAs(page, 'PDF');
    expect(pdf.bytes.includes('/Subtype/Image')).toBe(true);
    const archive = unzipSync((await exportAs(page, 'LaTeX')).bytes);
    const named = (ending) =>
      Object.keys(archive).find((name) => name.endsWith(ending));
    const tex = strFromU8(archive[named('.tex')]);
    expect(tex).toContain(String.raw`\textbf{each}`);
    expect(tex).toContain(named('.jpg'));
    await expectPhotoIn(await exportAs(page, 'PNG'));
    expect(String((await exportAs(page, 'MATLAB')).bytes)).toMatch(
      /T = .*pi[^]*sin\(3 \.\* x\)/,
    );
  });
}

async function hobbyist(page, {press, drag, write}) {
  const view = page.getByRole('img', {name: /^3D view/});

  await test.step('opens a sample', async () => {
    await press(button(page, 'Create'));
    await press(button(page, 'Add graph'));
    await press(starting(page, 'Graph 3D'));
    await press(button(page, 'Samples'));
    await press(button(page, 'Ringed planet'));
    await press(starting(page, 'Implicit · Bands'));
  });

  await test.step('flattens the planet', async () => {
    await press(starting(page, 'Equation'));
    await write(page, 'x^2+y^2+2z^2=1', 'Done');
  });

  await test.step('wraps it in a photo, and turns it', async () => {
    await press(radio(page, 'Colour and texture'));
    await pickPhoto(radio(page, 'Photo'), await turnedPhoto());
    await expect(radio(page, 'Photo')).toBeChecked();
    const {middle} = await boxOf(view);
    await drag(page, middle, shifted(middle, -30, 10));
  });

  await test.step('places it', async () => {
    await press(button(page, 'Place on canvas'));
    await expectPhotoIn(await exportAs(page, 'PNG'));
  });

  await test.step('finds the changes on opening it again', async () => {
    await page.reload();
    await press(items(page, 'graph3d'));
    await expect(starting(page, 'Implicit · Photo')).toHaveAccessibleName(
      /2\W*z/,
    );
  });
}

for (const [way, device] of Object.entries(DEVICES)) {
  test.describe(way, () => {
    test.use({
      ...device.options,
      permissions: ['clipboard-read', 'clipboard-write'],
    });

    for (const journey of [student, teacher, hobbyist]) {
      test(`a ${journey.name} gets from a fresh install to an export`, async ({
        page,
      }) => {
        test.slow();
        await page.goto('/');
        await journey(page, device);
      });
    }
  });
}
