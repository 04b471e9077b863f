import type { generatePDF as GeneratePdf } from 'react-native-html-to-pdf';
import type { Printer } from '../src/device';
import { removeIfPresent, uriOf, type Files } from './files';
import { createTurns } from '../src/models/turns';

// Android gives up by itself after 30 seconds. iOS never does.
export const PRINT_TIMEOUT_MS = 45_000;
const PDF_MAGIC = '%PDF-';

function withTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF took too long.')),
      PRINT_TIMEOUT_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createPrinter(
  generatePDF: typeof GeneratePdf,
  files: Files,
): Printer {
  // The library has one web view: a second call is refused on Android, and strands the first on iOS.
  const inTurn = createTurns();
  // Android can share only from the cache.
  const outbox = `${files.CachesDirectoryPath}/pdf`;
  let printed = 0;

  inTurn(() => removeIfPresent(files, outbox)).catch(() => undefined);

  return {
    print: ({ html, fileName, page }) =>
      inTurn(async () => {
        // Given no file name, the library picks one that no older PDF can have.
        const { filePath } = await withTimeout(
          generatePDF({
            html,
            width: Math.round(page.width),
            height: Math.round(page.height),
            padding: page.margin,
            bgColor: '#ffffff',
            shouldPrintBackgrounds: true,
          }),
        );
        // iOS reports success even when it could not write the file.
        const head = await files
          .read(filePath, PDF_MAGIC.length, 0, 'ascii')
          .catch(() => '');
        if (head !== PDF_MAGIC) throw new Error('The PDF could not be saved.');

        // A folder each, so a reprint neither changes a file being shared nor leaves the preview stale.
        const folder = `${outbox}/${++printed}`;
        const name = `${fileName.replace(/[^\w .-]/g, '-')}.pdf`;
        await files.mkdir(folder);
        await files.moveFile(filePath, `${folder}/${name}`);
        return { uri: uriOf(`${folder}/${name}`), name };
      }),
  };
}
