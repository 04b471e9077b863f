import {
  checkDraft,
  LIMITS,
  readQuantities,
  type Draft,
  type DraftRequest,
} from '@sayslip/core';
import { withoutAsides } from './asides';
import { clausesOf, type Clause } from './clauses';
import { findingsOf, maskQuantities } from './masking';
import { causesAmong } from './reason';
import { asWriting } from './speech';
import { correctionIn, remedyIn, workNamedIn } from './title';
import { capitalized, forCustomer, isChatter, isReminder } from './wording';

const APPROVAL_WORDING: Record<DraftRequest['type'], string> = {
  changeOrder: 'I approve the extra work described above.',
  tm: 'I confirm the work, time and materials described above.',
};

const PLAIN_TITLE: Record<DraftRequest['type'], string> = {
  changeOrder: 'Extra work',
  tm: 'Time and materials',
};

function without(text: string, span?: { start: number; end: number }): string {
  return span
    ? text.slice(0, span.start).trimEnd() + text.slice(span.end)
    : text;
}

/** Drops a measurement if the note has one, and else its first quantity. */
export function withoutAQuantity(note: string): string {
  const needed = readQuantities(note).filter(
    ({ kind, retracted }) => kind !== 'price' && !retracted,
  );
  return without(note, needed.find(({ unit }) => unit) ?? needed[0]);
}

/** Rewording can make a number read as a price, which the server would refuse. */
function withoutForbiddenWords(note: string, draft: Draft): Draft {
  const span = checkDraft(note, draft).findings.find(
    ({ kind }) => kind === 'price' || kind === 'legal',
  )?.draft;
  return span
    ? withoutForbiddenWords(note, {
        ...draft,
        [span.field]: without(draft[span.field], span),
      })
    : draft;
}

export function tidy({ type, roughNote }: DraftRequest): Draft {
  const { masked, unmask } = maskQuantities(withoutAsides(roughNote));
  const clauses = clausesOf(asWriting(masked)).flatMap(({ text, after }) => {
    const reworded = forCustomer(text);
    const idle =
      isChatter(text) && findingsOf(unmask(reworded), '').length === 0;
    return idle || isReminder(text) || !/[\p{L}\d]/u.test(reworded)
      ? []
      : { text: reworded, after };
  });
  const stated = clauses.filter(({ after }) => after !== 'because');
  const causes = causesAmong(stated);
  const work = stated.filter(clause => !causes.includes(clause));
  const namedWork = workNamedIn(work);
  const saysTm = work.some(({ text }) => /^time and materials/.test(text));
  const title =
    correctionIn(causes) ??
    namedWork ??
    remedyIn(causes, work) ??
    PLAIN_TITLE[saysTm ? 'tm' : type];

  function prose(parts: Clause[]): string {
    const joined = parts.map(({ text, after }, index) =>
      after === 'comma' && index > 0
        ? `, ${unmask(text)}`
        : `. ${capitalized(unmask(text))}`,
    );
    return `${joined.join('')}.`.slice(2);
  }

  const draft = withoutForbiddenWords(roughNote, {
    title: capitalized(title).slice(0, LIMITS.shortText),
    // "Sister those" means nothing without the clause that names them.
    scope: prose(
      stated.filter(
        clause => work.includes(clause) || (!namedWork && clause === causes[0]),
      ),
    ),
    reason: prose(clauses.filter(clause => !work.includes(clause))),
    approvalWording: APPROVAL_WORDING[type],
  });
  return { ...draft, scope: draft.scope || 'Extra work as discussed on site.' };
}
