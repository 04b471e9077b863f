import { compile, type Index, type Phrases, type Slot } from './notation';
import { lengthOf, type Run, type Token } from './tokens';

export interface Match<Tag = string> extends Run {
  tag: Tag;
}

const fits = (slot: Slot, token: Token): boolean => {
  const found = slot.test?.(token) || slot.words.has(token.text);
  return found === !slot.not && !(slot.attached && token.gap === ' ');
};

/** The token beyond those that a row of slots takes, if they fit. */
const take = (
  slot: Slot | undefined,
  token: Token,
  forward?: boolean,
  taken = 0,
): Token | false => {
  if (!slot) return token;
  const { rest, most } = slot;
  const beyond = forward ? token.next : token.prev;
  if (!most) return fits(slot, token) && take(rest, beyond, forward);
  return (
    (taken < most &&
      fits(slot, token) &&
      take(slot, beyond, forward, taken + 1)) ||
    take(rest, token, forward)
  );
};

const FORWARD = new Map<Phrases, Index>();
const BACKWARD = new Map<Phrases, Index>();

const indexOf = (phrases: Phrases, forward: boolean): Index => {
  const compiled = forward ? FORWARD : BACKWARD;
  let index = compiled.get(phrases);
  if (!index) compiled.set(phrases, (index = compile(phrases, forward)));
  return index;
};

const matcher =
  (forward: boolean) =>
  <Tag extends string>(
    token: Token,
    phrases: Phrases<Tag>,
    start = token,
  ): Match<Tag> | undefined => {
    const first = forward ? token : token.prev;
    const index = indexOf(phrases, forward);
    let best;
    for (const phrase of index.byWord.get(first.text) ?? index.open) {
      const end = take(phrase.body, first, forward);
      if (
        end &&
        take(phrase.trail, end, true) &&
        take(phrase.lead, start.prev)
      ) {
        const match = {
          from: forward ? token : end.next,
          to: forward ? end : token,
          tag: phrase.tag as Tag,
        };
        if (!best || lengthOf(match) > lengthOf(best)) best = match;
      }
    }
    return best;
  };

/** The longest of the phrases that starts at a token. */
export const ahead = matcher(true);

/** The longest of the phrases that ends just before a token. */
export const behind = matcher(false);

/** Whether a phrase fits with the run in the place of its "_". */
export const around = (run: Run, phrases: string): Match | undefined =>
  ahead(run.to, phrases, run.from);

/** Steps over a phrase, if it is there. */
export const skip = (token: Token, phrases: string): Token =>
  ahead(token, phrases)?.to ?? token;

/** Every match in the text, left to right, without overlaps. */
export const findPhrases = <Tag extends string>(
  tokens: Token[],
  phrases: Phrases<Tag>,
): Match<Tag>[] => {
  const found = [];
  for (let at = 0, token; (token = tokens[at]);) {
    const match = ahead(token, phrases);
    if (match) found.push(match);
    at += match ? lengthOf(match) : 1;
  }
  return found;
};

/** The words that the phrases start with. */
export const openers = (...tables: Phrases[]): Set<string> =>
  new Set(tables.flatMap(table => [...indexOf(table, true).byWord.keys()]));
