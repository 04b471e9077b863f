import type { Generated } from 'kysely';

export interface AuthTables {
  sign_in_codes: {
    auth_subject: string;
    code_hash: string;
    tries_left: number;
    expires_at: Date;
  };
  budgets: { name: string; holder: string; spent: number; resets_at: Date };
  sessions: {
    id: Generated<string>;
    user_id: string;
    started_at: Date;
    expires_at: Date;
  };
  /** One row for each pair of tokens that a session has been given. */
  session_tokens: {
    session_id: string;
    generation: number;
    token_hash: string;
    refresh_hash: string;
    issued_at: Date;
    /** The session token has been presented, so the reply that carried the pair arrived. */
    used: Generated<boolean>;
  };
}
