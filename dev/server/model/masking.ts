import {
  checkDraft,
  readQuantities,
  type Finding,
  type Quantity,
  type Span,
} from '@sayslip/core';
import { anyOf, everywhere, pattern } from './vocabulary';

export const QUANTITY = String.raw`__[qd]\d+`;
export const DURATION = String.raw`__d\d+`;
export const PRICE = '__p';

const TAKING_BACK =
  anyOf(`no, nope, nah, wait, sorry, actually, oops, or rather, rather, well, scratch, strike, make that, make it,
  I mean, correction, hang on, hold on, my bad, call it, um, uh`);

export function findingsOf(note: string, scope: string): Finding[] {
  const draft = { title: '', scope, reason: '', approvalWording: '' };
  return checkDraft(note, draft).findings;
}

/** Only what the check would refuse: a number that merely may be a price stays in. */
function pricesIn(note: string): Span[] {
  return findingsOf(note, note).flatMap(({ kind, draft }) =>
    kind === 'price' && draft ? draft : [],
  );
}

function letterOf({ retracted, unit }: Quantity): string {
  if (retracted) return 'r';
  return ['min', 'hr', 'day'].includes(unit ?? '') ? 'd' : 'q';
}

/**
 * Makes each quantity and price one opaque word, so that no later rule can alter it,
 * and leaves out what the speaker took back.
 */
export function maskQuantities(note: string): {
  masked: string;
  unmask(text: string): string;
} {
  const plain = note.replace(/_+/g, ' ');
  const quantities = readQuantities(plain);
  const words = quantities.map(({ start, end }) => plain.slice(start, end));
  const spans = [
    ...pricesIn(plain).map(span => ({ ...span, mask: PRICE })),
    ...quantities.map((quantity, index) => ({
      ...quantity,
      mask: `__${letterOf(quantity)}${index}`,
    })),
  ].sort((a, b) => a.start - b.start);

  let masked = '';
  let read = 0;
  for (const { start, end, mask } of spans) {
    if (start >= read) masked += plain.slice(read, start) + mask;
    read = Math.max(read, end);
  }
  masked += plain.slice(read);

  const correction = pattern`__r(\d+)((?:[^_]|__q\d+\b)*?)[\s,.-]*\b${TAKING_BACK}[^]*?(__[qd](\d+))(?=(.{0,40}))`;
  masked = masked.replace(
    everywhere(correction),
    (_all, wrong, thing: string, mask, right, following: string) => {
      // "Twenty feet of pipe, no, thirty" says the unit and the thing only once.
      const lostUnit =
        quantities[wrong]?.unit && !readQuantities(words[right] ?? '')[0]?.unit;
      const unit =
        lostUnit &&
        words[wrong]?.match(/(?:(?:square|sq|linear|cubic) )?[^\d\s-]+$/)?.[0];
      const repeated =
        following
          .trim()
          .split(/[ ,.]/)
          .slice(0, 3)
          .includes(thing.trim().split(' ')[0] ?? '') || !thing.trim();
      if (unit) words[right] += ` ${unit}`;
      return repeated ? mask : `${mask} ${thing.trim()}`;
    },
  );

  return {
    masked: masked.replace(/__r\d+/g, ''),
    unmask: text =>
      text.replace(/__[qd](\d+)/g, (_mask, index) => words[index] ?? ''),
  };
}
