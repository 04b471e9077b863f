import type { Draft, DraftRequest } from '@sayslip/core';

export function withoutAQuantity(note: string): string {
  return note.replace(/\d+ \w+/, '');
}

export function tidy({ roughNote }: DraftRequest): Draft {
  return {
    title: 'Extra work',
    scope: roughNote,
    reason: '',
    approvalWording: 'I approve the extra work described above.',
  };
}
