import {decimal} from './file';
import {FontSet} from './fonts';
import {addImage} from './images';

/** What the pages share: fonts, images and opacities, each stored once under a name. */
export class Resources {
  fonts = new FontSet();

  imageNames = new Map();

  opacityNames = new Map();

  constructor({images, drawCharacter}) {
    this.images = images;
    this.drawCharacter = drawCharacter;
  }

  image(name) {
    return nameIn(this.imageNames, name);
  }

  opacity(value) {
    return nameIn(this.opacityNames, decimal(value));
  }

  *write(file, reference) {
    let images = '';
    for (const [image, name] of this.imageNames) {
      images += `${name} ${yield* addImage(file, image, this.images.get(image))}`;
    }
    const opacities = [...this.opacityNames].map(
      ([value, name]) => `${name}<</ca ${value}/CA ${value}>>`,
    );
    file.add(
      `/Font<<${yield* this.fonts.write(file)}>>/XObject<<${images}>>/ExtGState<<${opacities.join('')}>>`,
      reference,
    );
  }
}

function nameIn(names, key) {
  if (!names.has(key)) names.set(key, `/R${names.size}`);
  return names.get(key);
}
