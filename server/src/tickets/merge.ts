import { isDeepStrictEqual } from 'node:util';
import {
  deletedVersionOf,
  derivedId,
  type DeletedVersion,
  type Ticket,
} from '@sayslip/core';

/** What is kept of a deleted ticket. */
export type Tombstone = DeletedVersion & { id: string; status: 'deleted' };

export type Version = Ticket | Tombstone;

export interface Merge {
  /** What the id holds from now on. */
  kept: Version;
  /** The incoming version would have overwritten an approval. */
  refused: boolean;
  /** The loser under an id of its own, if dropping it would lose work. It is merged there in turn. */
  copy: Version | null;
}

const PROGRESS = ['draft', 'approved', 'voided', 'deleted'];

/** The facts that a ticket and a tombstone both have. */
export const outline = (version: Version): DeletedVersion =>
  version.status === 'deleted' ? version : deletedVersionOf(version);

const union = (a: string[], b: string[]): string[] => [
  ...new Set([...a, ...b]),
];

function hasNews(draft: Ticket, other: Version): boolean {
  const { updatedAt, photoIds, removedPhotoIds } = outline(other);
  const known = new Set([...photoIds, ...removedPhotoIds]);
  return (
    draft.updatedAt > updatedAt || draft.photos.some(({ id }) => !known.has(id))
  );
}

// Leaves out what merging changes, so that a tie ends the same way in any order of arrival.
const tieBreak = (draft: Ticket): string =>
  JSON.stringify({ ...draft, number: 0, photos: [], removedPhotoIds: [] });

function mergeDrafts(stored: Ticket, incoming: Ticket): Ticket {
  const incomingWins =
    incoming.updatedAt === stored.updatedAt
      ? tieBreak(incoming) > tieBreak(stored)
      : incoming.updatedAt > stored.updatedAt;
  const [winner, loser] = incomingWins
    ? [incoming, stored]
    : [stored, incoming];
  const listed = new Set(winner.photos.map(({ id }) => id));
  const removed = new Set([
    ...winner.removedPhotoIds,
    ...loser.removedPhotoIds,
  ]);
  return {
    ...winner,
    // The sender may not have heard yet that its draft was renumbered.
    number: stored.number,
    photos: [
      ...winner.photos,
      ...loser.photos.filter(({ id }) => !listed.has(id)),
    ].filter(({ id }) => !removed.has(id)),
    removedPhotoIds: [...removed],
  };
}

function tombstoneOfBoth(stored: Version, incoming: Version): Tombstone {
  const [a, b] = [outline(stored), outline(incoming)];
  const removed = new Set(union(a.removedPhotoIds, b.removedPhotoIds));
  return {
    id: stored.id,
    status: 'deleted',
    approvalId: null,
    updatedAt: a.updatedAt > b.updatedAt ? a.updatedAt : b.updatedAt,
    photoIds: union(a.photoIds, b.photoIds).filter(id => !removed.has(id)),
    removedPhotoIds: [...removed],
  };
}

function mergeUnapproved(stored: Version, incoming: Version): Version {
  if (stored.status !== 'deleted' && incoming.status !== 'deleted') {
    return mergeDrafts(stored, incoming);
  }
  if (stored.status !== 'deleted' && hasNews(stored, incoming)) return stored;
  if (incoming.status !== 'deleted' && hasNews(incoming, stored)) {
    return incoming;
  }
  return tombstoneOfBoth(stored, incoming);
}

function sameContent(a: Version, b: Version): boolean {
  if (a.status === 'deleted' || b.status === 'deleted') return true;
  return isDeepStrictEqual({ ...a, status: b.status, voidedAt: b.voidedAt }, b);
}

function copyOfLoser(loser: Version, winner: Version): Version | null {
  const { approvalId } = outline(loser);
  const id = derivedId('copy', approvalId ?? loser.id);
  // Deleting an approval that lost deletes the copy that holds it.
  if (loser.status === 'deleted') return approvalId ? { ...loser, id } : null;
  return approvalId || hasNews(loser, winner)
    ? { ...loser, id, copyOf: loser.id }
    : null;
}

/** The one place where two versions of a ticket are reconciled. */
export function merge(stored: Version | null, incoming: Version): Merge {
  const accept = (kept: Version, copy: Version | null = null): Merge => ({
    kept,
    refused: false,
    copy,
  });
  if (!stored) return accept(incoming);

  const storedApproval = outline(stored).approvalId;
  const incomingApproval = outline(incoming).approvalId;
  if (!storedApproval) {
    return incomingApproval
      ? accept(incoming, copyOfLoser(stored, incoming))
      : accept(mergeUnapproved(stored, incoming));
  }
  if (storedApproval !== incomingApproval) {
    return { kept: stored, refused: true, copy: copyOfLoser(incoming, stored) };
  }
  // No copy: it would put the customer's approval under words that they never saw.
  if (!sameContent(stored, incoming)) {
    return { kept: stored, refused: true, copy: null };
  }
  const movesOn =
    PROGRESS.indexOf(incoming.status) > PROGRESS.indexOf(stored.status);
  return accept(movesOn ? incoming : stored);
}

/** Whether `kept` must give up its number if another ticket has it. */
export function mayBeRenumbered(
  stored: Version | null,
  kept: Version,
): boolean {
  return (
    kept.status === 'draft' &&
    kept.revision === 1 &&
    kept.copyOf === null &&
    (stored === null || stored.status === 'deleted')
  );
}
