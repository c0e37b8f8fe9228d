import type { Kysely } from 'kysely';

/** Instants are milliseconds since 1970, which both engines store and compare alike. */
export interface Tables {
  site: { id: number; sealed_secret: Buffer; epoch: string };
  users: {
    id: string;
    /** A keyed hash: the address itself is sealed in the member's profile. */
    email_key: string;
    password_hash: string;
    recovery_hash: string;
    friend_code: string;
    wrapped_key: Buffer;
    version: number;
    due_at: number;
  };
  sessions: {
    id: string;
    user_id: string;
    generation: number;
    /** The newest generation whose access token has been used, so its reply surely arrived. */
    confirmed_generation: number;
    expires_at: number;
  };
  records: {
    user_id: string;
    /** A keyed hash of collection and id, since an id may name a merchant. */
    slot: string;
    version: number;
    sealed: Buffer;
  };
  friendships: {
    id: string;
    /** The member who asked. */
    user_a: string;
    user_b: string;
    /** Both ids in order, so that two members have one row whoever asks. */
    pair: string;
    status: 'pending' | 'accepted' | 'removed';
    created_at: number;
  };
  upload_keys: {
    id: string;
    user_id: string;
    key_hash: string;
    ending: string;
    created_at: number;
    last_used_at: number | null;
  };
  waiting_files: {
    user_id: string;
    id: string;
    sealed: Buffer;
    expires_at: number;
  };
  throttles: { key: string; attempts: number; resets_at: number };
}

export type Database = Kysely<Tables>;
