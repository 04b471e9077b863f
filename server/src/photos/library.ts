import type { Readable } from 'node:stream';
import { sql } from 'kysely';
import pg from 'pg';
import type { Deps } from '../deps';
import { ApiError, unauthorized } from '../http/errors';
import { before, DAY } from '../time';
import type { ReceivedPhoto, Sink } from './form';

const KEPT_UNUSED = 90 * DAY;
const UNIQUE_VIOLATION = '23505';

async function discard(
  { db, photos }: Deps,
  { user_id, file }: { user_id: string; file: string },
): Promise<void> {
  await photos.remove(user_id, file);
  await db.deleteFrom('photos').where('file', '=', file).execute();
}

interface StoredPhoto {
  user_id: string;
  file: string;
  type: string;
  bytes: number;
  /** Its file is missing or cut short, as after a restore from an incomplete copy. */
  lost: boolean;
}

async function findPhoto(
  { db, photos }: Deps,
  userId: string,
  id: string,
): Promise<StoredPhoto | undefined> {
  const row = await db
    .selectFrom('photos')
    .select(['user_id', 'file', 'content_type as type', 'bytes'])
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .$narrowType<{ type: string; bytes: number }>()
    .executeTakeFirst();
  if (!row) return undefined;
  const size = await photos.sizeOf(userId, row.file);
  return { ...row, lost: size !== row.bytes };
}

/** Answers with the photo's id. An id that is already stored keeps its first bytes, unless they are lost. */
export async function addPhoto(
  deps: Deps,
  userId: string,
  receive: (sink: Sink) => Promise<ReceivedPhoto>,
): Promise<string> {
  const { db, photos, now } = deps;
  const row = await db
    .insertInto('photos')
    .values({ user_id: userId, unused_since: now() })
    .returning(['user_id', 'file'])
    .executeTakeFirstOrThrow();
  let photo: ReceivedPhoto | undefined;
  try {
    photo = await receive(bytes => photos.write(userId, row.file, bytes));
    const earlier = await findPhoto(deps, userId, photo.id);
    if (earlier?.lost) await discard(deps, earlier);
    await db
      .updateTable('photos')
      .set(photo)
      .where('file', '=', row.file)
      .returning('id')
      // The row is gone if the account was deleted meanwhile.
      .executeTakeFirstOrThrow(unauthorized);
  } catch (error) {
    await discard(deps, row);
    const repeated =
      error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    if (!photo || !repeated) throw error;
  }
  return photo.id;
}

export async function openPhoto(
  deps: Deps,
  userId: string,
  id: string,
): Promise<{ type: string; bytes: number; stream: Readable }> {
  const photo = await findPhoto(deps, userId, id);
  if (!photo || photo.lost) {
    throw new ApiError(
      404,
      'not_found',
      'The server does not have this photo.',
    );
  }
  const { type, bytes, file } = photo;
  return { type, bytes, stream: await deps.photos.read(userId, file) };
}

/** Notes which photos no ticket or profile names, and removes those that have been so for 90 days. */
export async function removeUnusedPhotos(deps: Deps): Promise<void> {
  const { db, now } = deps;
  await sql`
    with used as (
      select user_id, unnest(image_ids) as id from tickets
      union select user_id, logo_id from profiles
    ), changed as (
      select file, used.id is null as unused
      from photos left join used using (user_id, id)
      where (used.id is null) = (unused_since is null)
    )
    update photos set unused_since = case when unused then ${now()}::timestamptz end
    from changed where changed.file = photos.file`.execute(db);

  // Without its id a photo is no longer served, whatever becomes of its file.
  const expired = await db
    .updateTable('photos')
    .set({ id: null })
    .where('unused_since', '<=', before(now(), KEPT_UNUSED))
    .returning(['user_id', 'file'])
    .execute();
  for (const row of expired) await discard(deps, row);
}
