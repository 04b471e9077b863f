import type { TFunction } from 'i18next';
import type { LockedTicket } from '../facts';
import { markup, type Html } from './html';

/** What every part of the PDF is drawn from. */
export interface Sheet {
  ticket: LockedTicket;
  /** Data URIs by image id. */
  images: Record<string, string>;
  t: TFunction;
}

/** Images are embedded, because an iPhone prints a file address as a blank. */
export function embeddedImage(
  { images }: Sheet,
  id: string,
  alt: string,
): Html {
  const source = images[id];
  if (!source?.startsWith('data:image/')) {
    throw new Error(`Image ${id} is missing`);
  }
  return markup`<img src="${source}" alt="${alt}">`;
}
