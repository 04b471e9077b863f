import type { Billing } from './billing';
import type { Network } from './network';
import type { PhotoFolder, PhotoLibrary } from './photos';
import type { Printer, Sharing, SystemLinks } from './sharing';
import type { KeyValueStore, SessionStore } from './storage';

export type * from './billing';
export type * from './network';
export type * from './photos';
export type * from './sharing';
export type * from './storage';
export type * from './views';

export interface Region {
  /** ISO 3166, such as "US". */
  country: string;
  /** ISO 4217. */
  currency: string;
}

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Devices {
  openStorage(accountId: string): KeyValueStore;
  openPhotoFolder(accountId: string): PhotoFolder;
  sessions: SessionStore;
  network: Network;
  library: PhotoLibrary;
  printer: Printer;
  sharing: Sharing;
  links: SystemLinks;
  billing: Billing;
  region: Region;
  randomBytes(count: number): Uint8Array;
  /** Epoch milliseconds by the device's own clock. */
  now(): number;
}
