import {addImage} from '../../lib/export/pdf/images';

// Three by three pixels of one bit each: white, with a black left column.
const SCAN =
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAADAQAAAAB+U4gSAAAADElEQVQI12NIYABCAANmASGsqEEaAAAAAElFTkSuQmCC';

test('the rows of a black and white scan stay in line', () => {
  const file = {addBytes: (bytes) => bytes};
  const colours = addImage(
    file,
    'scan.png',
    new Uint8Array(Buffer.from(SCAN, 'base64')),
  );
  const reds = [...colours].filter((_, at) => at % 3 === 0);
  expect(reds).toEqual([0, 255, 255, 0, 255, 255, 0, 255, 255]);
});
