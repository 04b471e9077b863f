import type { FastifyBaseLogger } from 'fastify';
import type { Deps } from '../deps';
import { leaveCountBehind, type Drafter } from '../drafts/quota';

async function removePhotos(
  { db, photos }: Deps,
  userId: string,
): Promise<void> {
  await photos.removeAccount(userId);
  await db.deleteFrom('photo_removals').where('user_id', '=', userId).execute();
}

/** Every table that names the user follows by cascade. */
export async function deleteAccount(
  deps: Deps,
  user: Drafter,
  log: FastifyBaseLogger,
): Promise<void> {
  const { userId } = user;
  await deps.db.transaction().execute(async trx => {
    await leaveCountBehind({ ...deps, db: trx }, user);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await trx.deleteFrom('budgets').where('holder', '=', userId).execute();
    await trx
      .insertInto('photo_removals')
      .values({ user_id: userId })
      .execute();
  });
  await removePhotos(deps, userId).catch(err =>
    log.error({ err }, "a deleted account's photos wait for the next upkeep"),
  );
}

export async function finishPhotoRemovals(deps: Deps): Promise<void> {
  const rows = await deps.db.selectFrom('photo_removals').selectAll().execute();
  for (const { user_id } of rows) await removePhotos(deps, user_id);
}
