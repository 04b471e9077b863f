import { randomUUID } from 'node:crypto';
import { deletedVersionOf, derivedId, reopenTicket } from '@sayslip/core';
import fc from 'fast-check';
import { merge } from '../../server/src/tickets/merge';
import { approved, draftTicket, photo } from '../support/tickets';

const at = minute => new Date(Date.UTC(2025, 2, 14, 10, minute)).toISOString();
const deleted = ticket => ({
  id: ticket.id,
  status: 'deleted',
  ...deletedVersionOf(ticket),
});
const accepted = kept => ({ kept, refused: false, copy: null });

const [before, during, after] = [photo(), photo(), photo()];
const draft = draftTicket({ updatedAt: at(1), photos: [before] });
const edited = { ...draft, scope: 'Move four outlets.', updatedAt: at(2) };
const olderWithPhoto = { ...draft, photos: [before, during], updatedAt: at(0) };
const signed = approved(draft);
const { voided } = reopenTicket(signed, at(30));

describe('two drafts', () => {
  test('the later edit wins, whichever arrives first', () => {
    expect(merge(draft, edited)).toEqual(accepted(edited));
    expect(merge(edited, draft)).toEqual(accepted(edited));
  });

  test("both sides' photos are kept, less those that either removed", () => {
    const swapped = {
      ...edited,
      photos: [after],
      removedPhotoIds: [before.id],
    };
    expect(merge(olderWithPhoto, swapped).kept).toEqual({
      ...swapped,
      photos: [after, during],
    });
  });

  test('the stored number stays', () => {
    expect(merge({ ...draft, number: 14 }, edited).kept.number).toBe(14);
  });

  test('any order of arrival, with ties and repeats, ends the same', () => {
    const photos = [before, during, after];
    const version = fc
      .record({
        scope: fc.constantFrom('a', 'b', 'c'),
        updatedAt: fc.constantFrom(at(1), at(2)),
        photos: fc.subarray(photos),
        removedPhotoIds: fc.subarray([before.id, during.id], { maxLength: 1 }),
      })
      .map(fields => ({ ...draft, ...fields }));
    function outcome(versions) {
      const last = versions.reduce((stored, next) => merge(stored, next).kept);
      return [last.scope, last.photos.map(({ id }) => id).sort()];
    }
    fc.assert(
      fc.property(version, version, version, (a, b, c) => {
        expect(outcome([c, a, b, a, c])).toEqual(outcome([a, b, c]));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a draft and a deleted draft', () => {
  test.each([
    ['a later edit', edited],
    ['a photo that the deleter never saw', olderWithPhoto],
  ])('%s survives', (_, survivor) => {
    expect(merge(survivor, deleted(draft))).toEqual(accepted(survivor));
    expect(merge(deleted(draft), survivor)).toEqual(accepted(survivor));
  });

  test('a version that the deleter saw stays deleted, with its removed photos', () => {
    const gone = deleted({
      ...edited,
      photos: [],
      removedPhotoIds: [before.id],
    });
    expect(merge(draft, gone)).toEqual(accepted(gone));
    expect(merge(gone, draft)).toEqual(accepted(gone));
  });

  test('two deletions together cover what each of them saw', () => {
    const { kept } = merge(deleted(edited), deleted(olderWithPhoto));
    expect(merge(kept, edited).kept.status).toBe('deleted');
    expect(merge(kept, olderWithPhoto).kept.status).toBe('deleted');
  });
});

describe('an approval', () => {
  test('replaces its draft, or a deletion of it, whatever the clocks say', () => {
    expect(merge(draft, signed)).toEqual(accepted(signed));
    expect(merge(deleted(edited), signed)).toEqual(accepted(signed));
  });

  test.each([
    ['a later edit', edited],
    ['a new photo', olderWithPhoto],
  ])('leaves a copy of a draft with %s', (_, loser) => {
    const copy = {
      ...loser,
      id: derivedId('copy', draft.id),
      copyOf: draft.id,
    };
    expect(merge(loser, signed)).toEqual({
      kept: signed,
      refused: false,
      copy,
    });
    expect(merge(signed, loser)).toEqual({ kept: signed, refused: true, copy });
  });

  test('leaves a copy of another approval, which deleting that approval deletes', () => {
    const rival = approved(draft, { approverName: 'Sam R.' });
    const id = derivedId('copy', rival.approval.id);
    expect(merge(signed, rival)).toEqual({
      kept: signed,
      refused: true,
      copy: { ...rival, id, copyOf: draft.id },
    });
    expect(merge(signed, deleted(rival)).copy).toEqual({
      ...deleted(rival),
      id,
    });
  });

  test('moves on to voided and deleted, and never back', () => {
    const steps = [signed, voided, deleted(signed)];
    for (const [i, stored] of steps.entries()) {
      for (const [j, incoming] of steps.entries()) {
        expect(merge(stored, incoming)).toEqual(
          accepted(steps[Math.max(i, j)]),
        );
      }
    }
  });

  test.each([
    ['its own draft', draft],
    ['a deletion of its draft', deleted(edited)],
    ['other words under the same approval', { ...voided, scope: 'Rewire.' }],
    ['another number', { ...signed, number: 99 }],
    [
      'another logo',
      { ...signed, business: { ...signed.business, logoId: randomUUID() } },
    ],
  ])('refuses %s, with no copy', (_, incoming) => {
    expect(merge(signed, incoming)).toEqual({
      kept: signed,
      refused: true,
      copy: null,
    });
  });
});
