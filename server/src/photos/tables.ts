import type { Generated } from 'kysely';

export interface PhotoTables {
  /** The row comes before its file and goes after it, so a crash leaves no file unaccounted for. */
  photos: {
    /** Its name in the store. Each upload has its own, so none can overwrite another. */
    file: Generated<string>;
    user_id: string;
    /** This and the next two are null until the whole file is stored. */
    id: string | null;
    content_type: string | null;
    bytes: number | null;
    unused_since: Date | null;
  };
}
