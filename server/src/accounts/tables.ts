import type { Profile } from '@sayslip/core';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    /** A keyed hash of the address, so the same for an account that is made again. */
    auth_subject: string;
    created_at: Date;
  };
  profiles: {
    user_id: string;
    profile: JSONColumnType<Profile>;
    logo_id: GeneratedAlways<string | null>;
  };
  /** Deleted accounts whose photo files are not yet all gone. */
  photo_removals: { user_id: string };
}
