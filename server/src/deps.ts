import type { Mailer } from './auth/mailer';
import type { Connection } from './db/connection';
import type { Model } from './drafts/model';
import type { Stores } from './entitlements/store';
import type { PhotoStore } from './photos/store';

/** What an entry point hands to `buildApp`. */
export interface Deps extends Connection {
  now(): Date;
  /** Keys the hashes of codes and addresses, and the rotation of tokens. */
  authSecret: string;
  mailer: Mailer;
  model: Model;
  stores: Stores;
  photos: PhotoStore;
}
