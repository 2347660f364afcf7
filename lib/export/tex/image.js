import {turnedSize} from '../../typeset';
import {centimetres, scaleToPage} from './layout';

// What makes an image upright, by its Exif orientation.
const ANGLES = {3: 180, 4: 180, 5: -90, 6: -90, 7: 90, 8: 90};
const MIRRORED = [2, 4, 5, 7];

function figureFile(name, {images, figures}) {
  if (!figures.has(name)) {
    const ending = name.split('.').at(-1);
    figures.set(name, {
      name: `figure-${figures.size + 1}.${ending}`,
      bytes: images.get(name),
    });
  }
  return figures.get(name).name;
}

/** An image mark as \includegraphics. Its file joins the export's figures. */
export function writeImage(mark, context, scale = scaleToPage(mark)) {
  const {name, orientation} = mark;
  const {width, height} = turnedSize(mark, orientation);
  const options = [
    `width=${centimetres(width * scale)}cm, height=${centimetres(height * scale)}cm`,
    ANGLES[orientation] && `angle=${ANGLES[orientation]}, origin=c`,
  ];
  context.preamble.packages.add('graphicx');
  const image = `\\includegraphics[${options.filter(Boolean).join(', ')}]{${figureFile(name, context)}}`;
  return MIRRORED.includes(orientation) ? `\\reflectbox{${image}}` : image;
}
