import {partOf} from '../../work';
import {drawPage, paginate, POINTS_PER_UNIT} from '../pages';
import {writerOf} from '../writer';
import {writeContent} from './content';
import {bytesOf, decimal, hexText, PdfFile} from './file';
import {Resources} from './resources';

const PAGES_SHARE = 0.9;

function* addContent(file, page, resources) {
  const operators = yield* writeContent(yield* drawPage(page), resources);
  return yield* file.addBytes(bytesOf(operators));
}

function* pdf(document, {page, images, drawCharacter}) {
  const file = new PdfFile();
  const pageTree = file.reserve();
  const shared = file.reserve();
  const resources = new Resources({images, drawCharacter});

  const leaves = [];
  for (const each of yield* paginate(document, {page})) {
    const progress = (PAGES_SHARE * leaves.length) / each.count;
    const content = yield* partOf(
      addContent(file, each, resources),
      progress,
      progress,
    );
    const size = [each.width, each.height].map((units) =>
      decimal(units * POINTS_PER_UNIT),
    );
    leaves.push(
      file.add(
        `/Type/Page/Parent ${pageTree}/MediaBox[0 0 ${size.join(' ')}]/Resources ${shared}/Contents ${content}`,
      ),
    );
  }
  yield* partOf(resources.write(file, shared), PAGES_SHARE, PAGES_SHARE);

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
