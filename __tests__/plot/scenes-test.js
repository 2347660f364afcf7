import {deviation, mean, range} from 'd3-array';

import {
  createItem,
  itemPicture,
  staleGraphIn,
  keptFiles,
} from '../../lib/document';
import {
  FIRST_SCENE,
  MOST_SURFACES,
  SAMPLE_IDS,
  TEXTURES,
  buildParts,
  copySample,
  createSurface,
  paintTexture,
  turnCamera,
  variablesUsedBy,
  zoomCamera,
} from '../../lib/plot';
import {finish} from '../../lib/work';

test.each(SAMPLE_IDS)('the sample %s has several whole surfaces', (id) => {
  const {surfaces} = copySample(id);
  const parts = finish(buildParts(surfaces, {}));
  expect(parts.length).toBeLessThanOrEqual(MOST_SURFACES);
  expect(parts.filter(({tile}) => tile).length).toBeGreaterThan(1);
  expect(parts.map(({mesh}) => mesh?.resolution)).toEqual(
    surfaces.map(({resolution}) => resolution),
  );
});

test('changing a copy leaves its sample as it was', () => {
  const before = JSON.stringify(copySample('planet'));
  const [planet] = copySample('planet').surfaces;
  planet.textureId = 'wood';
  planet.exprs[0] = 'z=0';
  expect(JSON.stringify(copySample('planet'))).toBe(before);
});

test.each(Object.keys(TEXTURES))('%s is a pattern that tiles', (id) => {
  const side = 256;
  const tile = finish(paintTexture(id, side)).pixels;
  expect(deviation(tile.filter((value, at) => at % 4 === 1))).toBeGreaterThan(
    3,
  );
  const green = (column, row) => tile[4 * (row * side + column) + 1];
  for (const read of [green, (row, column) => green(column, row)]) {
    const steps = range(side).map((at) =>
      mean(range(side), (along) =>
        Math.abs(read(at, along) - read((at + 1) % side, along)),
      ),
    );
    expect(steps.pop()).toBeLessThanOrEqual(1.5 * Math.max(...steps));
  }
});

test('a mesh is kept until its shape or a variable that it uses changes', () => {
  const ball = createSurface('implicit', {
    exprs: ['x^2+y^2+z^2=a'],
    resolution: 16,
  });
  const first = finish(buildParts([ball], {a: '1'}));
  const isKept = (changes, variables) =>
    finish(buildParts([{...ball, ...changes}], variables, first))[0].mesh ===
    first[0].mesh;
  expect(isKept({color: '#000000', textureId: 'wood'}, {a: '1', b: '2'})).toBe(
    true,
  );
  expect(isKept({}, {a: '2'})).toBe(false);
  expect(isKept({resolution: 17}, {a: '1'})).toBe(false);
});

test('one bad surface leaves the others drawn', () => {
  const surfaces = ['x+k', 'x+1'].map((latex) =>
    createSurface('implicit', {exprs: [latex]}),
  );
  const [bad, good] = finish(buildParts(surfaces, {}));
  expect(bad.problem.code).toBe('maths.needsVariable');
  expect(good.mesh.extent.centre[0]).toBeCloseTo(-1);
});

test('the camera never turns over or zooms out of sight', () => {
  expect(turnCamera(FIRST_SCENE.camera, 0, 500).elevation).toBe(89);
  expect(zoomCamera(FIRST_SCENE.camera, 0.001).zoom).toBe(0.25);
});

test('a placed graph shows its snapshot, and keeps its photos', () => {
  const surfaces = [createSurface('implicit', {photo: {localUri: 'cat.png'}})];
  const item = createItem('graph3d', {surfaces, snapshotUri: 'view.png'});
  expect(itemPicture(item).marks).toEqual([
    {type: 'image', name: 'view.png', x: 0, y: 0, width: 400, height: 300},
  ]);
  expect(keptFiles({items: [item]})).toEqual(['view.png', 'cat.png']);
});

test.each([
  [{a: 'b', b: '1'}, {a: 'b', b: '1', c: '2'}, false],
  [{a: 'b', b: '1'}, {a: 'b', b: '2'}, true],
  [{a: '1'}, {}, true],
  [{}, {a: '1'}, true],
  [{a: '1'}, {a: '1', e: '2'}, true],
])(
  'a snapshot made with %j is stale under %j: %s',
  (before, variables, isStale) => {
    const surfaces = [createSurface('implicit', {exprs: ['z=ae^x']})];
    const snapshotVariables = variablesUsedBy(surfaces, before);
    const items = [createItem('graph3d', {surfaces, snapshotVariables})];
    expect(Boolean(staleGraphIn({items, variables}, 'graph3d'))).toBe(isStale);
  },
);
