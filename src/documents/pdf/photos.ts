import { photosOfKind, type Photo } from '@sayslip/core';
import { ownPage } from './header';
import { markup, type Html } from './html';
import { embeddedImage, type Sheet } from './sheet';

// Past this a caption may take more than two lines, so its photo gives up the room.
const SHORT_CAPTION = 60;

function inPairs<Item>(items: Item[]): Item[][] {
  return items.flatMap((_, at) => (at % 2 ? [] : [items.slice(at, at + 2)]));
}

function photoCell(sheet: Sheet, { id, caption }: Photo, place: number): Html {
  const name = sheet.t('photos.photo', { place });
  return markup`
    <td class="${caption.length > SHORT_CAPTION && 'wordy'}">
      ${embeddedImage(sheet, id, name)}
      <p><strong>${name}</strong> <bdi>${caption}</bdi></p>
    </td>`;
}

/** Two rows of two photos a page. */
export function photoPages(sheet: Sheet): Html[] {
  const cells = photosOfKind(sheet.ticket, 'evidence').map((photo, at) =>
    photoCell(sheet, photo, at + 1),
  );
  const rows = inPairs(cells).map(pair => markup`<tr>${pair}</tr>`);
  return inPairs(rows).map(pair =>
    ownPage(
      sheet,
      sheet.t('photos.title'),
      markup`<table class="photos">${pair}</table>`,
    ),
  );
}
