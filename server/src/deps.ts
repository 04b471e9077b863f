import type { Mailer } from './auth/mailer';
import type { Connection } from './db/connection';
import type { Tables } from './db/tables';
import type { Model } from './drafts/model';

/** What an entry point hands to `buildApp`. */
export interface Deps extends Connection<Tables> {
  now(): Date;
  /** Keys the hashes of codes and addresses, and the rotation of tokens. */
  authSecret: string;
  mailer: Mailer;
  model: Model;
}
