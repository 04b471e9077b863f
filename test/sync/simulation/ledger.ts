import { expect } from '@jest/globals';
import { imageIdsOf } from '@sayslip/core';

const signedContent = ticket => ({
  ...ticket,
  id: null,
  copyOf: null,
  status: null,
  voidedAt: null,
});

const repeatsIn = values =>
  values.filter((value, i) => values.indexOf(value) < i);

/** What users did and their phones saved, and so what must be true in the end. It knows nothing of merging. */
export function createLedger() {
  const approvals = new Map();
  /** By the approval that was reopened. */
  const revisionIds = new Map();
  const photos = new Set();
  const edits = [];
  const deletions = [];

  function expectApprovalsKept(tickets) {
    const signed = tickets.filter(ticket => ticket.approval);
    expect(signed.map(ticket => ticket.approval.id).sort()).toEqual(
      [...approvals.keys()].sort(),
    );
    for (const ticket of signed) {
      const { id } = ticket.approval;
      expect(signedContent(ticket)).toEqual(signedContent(approvals.get(id)));
      expect(ticket.status).toBe(revisionIds.has(id) ? 'voided' : 'approved');
    }
  }

  function expectLastEditsKept(tickets) {
    const lost = edits.filter(edit => {
      const related = other =>
        other !== edit && other.reference === edit.reference;
      const replaced = [...edits, ...deletions]
        .filter(related)
        .some(other => other.updatedAt >= edit.updatedAt);
      return (
        !replaced &&
        !tickets.filter(related).some(({ scope }) => scope === edit.scope)
      );
    });
    expect(lost).toEqual([]);
  }

  return {
    edited(before, after) {
      if (after === before) return;
      expect(after.updatedAt > before.updatedAt).toBe(true);
      edits.push({ ...after });
      for (const id of imageIdsOf(before))
        if (!imageIdsOf(after).includes(id)) photos.delete(id);
      for (const id of imageIdsOf(after))
        if (!imageIdsOf(before).includes(id)) photos.add(id);
    },
    approved: ticket => approvals.set(ticket.approval.id, ticket),
    reopened({ approval }, nextId) {
      expect(nextId).toBe(revisionIds.get(approval.id) ?? nextId);
      revisionIds.set(approval.id, nextId);
    },
    deleted(ticket) {
      deletions.push(ticket);
      approvals.delete(ticket.approval?.id);
      for (const { id } of ticket.photos) photos.delete(id);
    },
    expectHonoured(tickets) {
      expectApprovalsKept(tickets);
      expectLastEditsKept(tickets);
      const shown = tickets.flatMap(imageIdsOf);
      expect([...photos].filter(id => !shown.includes(id))).toEqual([]);

      const firstDrafts = tickets.filter(
        t => !t.approval && !t.copyOf && t.revision === 1,
      );
      expect(repeatsIn(firstDrafts.map(t => t.number))).toEqual([]);
    },
  };
}
