import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {Refusal} from '../../work';
import {createQueues} from '../queues';
import {withDeadline} from './deadline';
import {readBytes, remove, uriOf, writeBytes} from './disk';

const PRINT_MS = 60000;
// Android's web view loads a page of more than 15 MB as a blank one.
const LONGEST_HTML = Platform.OS === 'android' ? 12e6 : Infinity;
// In points. At A4's true height of 842, iOS adds a blank page.
const PAPER = {
  a4: {width: 595, height: 841},
  letter: {width: 612, height: 792},
};

// Android shares only from the cache. The other app may read a file long after
// the sheet has closed, so shared files stay until the next launch.
const OUTBOX = `${CachesDirectoryPath}/outbox`;
const outboxEmptied = remove(OUTBOX).catch(() => {});

export async function share({name, mime, bytes}) {
  const path = `${OUTBOX}/${name}`;
  try {
    await outboxEmptied;
    await writeBytes(path, bytes);
    await Share.open({url: uriOf(path), type: mime, failOnCancel: false});
  } catch {
    throw new Refusal('store.shareFailed');
  }
}

async function print(html, page) {
  const {filePath} = await withDeadline(
    PRINT_MS,
    generatePDF({
      html,
      ...PAPER[page],
      fileName: 'printed',
      padding: 0,
      bgColor: '#FFFFFF',
    }),
  );
  return readBytes(filePath).finally(() => remove(filePath));
}

// A second job is refused on Android, and takes the first one's place on iOS.
const inTurn = createQueues();

// Only the printer can draw text that needs the system's fonts.
function drawCharacter() {
  throw new Refusal('store.pdfTooLarge');
}

export async function makePdf({page, html, pdf}) {
  const pages = await html();
  if (pages === null || pages.length > LONGEST_HTML)
    return pdf({drawCharacter});
  return inTurn('printer', () => print(pages, page)).catch(() => {
    throw new Refusal('store.pdfFailed');
  });
}
