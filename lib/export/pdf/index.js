import {pagePicture, paginate, POINTS_PER_UNIT} from '../pages';
import {writerOf} from '../writer';
import {writeContent} from './content';
import {decimal, hexText, PdfFile} from './file';
import {Resources} from './resources';

function* pdf(document, {page, images, drawCharacter}) {
  const file = new PdfFile();
  const pageTree = file.reserve();
  const shared = file.reserve();
  const resources = new Resources({images, drawCharacter});

  const leaves = [];
  for (const each of yield* paginate(document, {page})) {
    const content = file.addText(writeContent(pagePicture(each), resources));
    const size = [each.width, each.height].map((units) =>
      decimal(units * POINTS_PER_UNIT),
    );
    leaves.push(
      file.add(
        `/Type/Page/Parent ${pageTree}/MediaBox[0 0 ${size.join(' ')}]/Resources ${shared}/Contents ${content}`,
      ),
    );
    yield each.number / each.count;
  }
  yield* resources.write(file, shared);

  file.add(
    `/Type/Pages/Kids[${leaves.join(' ')}]/Count ${leaves.length}`,
    pageTree,
  );
  const catalog = file.add(
    `/Type/Catalog/Pages ${pageTree}/ViewerPreferences<</DisplayDocTitle true>>`,
  );
  const info = file.add(
    `/Title<feff${hexText(document.title)}>/Creator(Quadrille)`,
  );
  return file.toBytes(`/Root ${catalog}/Info ${info}`);
}

/** The pages as a vector PDF with searchable text. */
export const writePdf = writerOf(pdf);
