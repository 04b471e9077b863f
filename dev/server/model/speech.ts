import { QUANTITY } from './masking';
import {
  anyOf,
  ARTICLE,
  everywhere,
  pattern,
  PREPOSITION,
  SHORTHAND,
} from './vocabulary';

export type Rule = [
  find: RegExp,
  replacement: string | ((found: string) => string),
];

export function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce(
    (result, [find, replacement]) =>
      result
        .replace(everywhere(find), replacement as string)
        .replace(/ +/g, ' ')
        .trim(),
    text,
  );
}

const OPENER = anyOf(
  'ok, okay, so, hey, alright, all right, yeah, well(?! pump| water| casing), right(?= so| spoke|[^ ]), anyway, and',
);
const FILLER =
  anyOf(`um+, uh+, erm?, you know, basically, honestly, literally, really, actually, obviously, anyway, kinda,
  let me (?:see|think|count|check), that kind of thing, or whatever, or something, while we'?re at it, of course, just`);

const TIDYING: Rule[] = [
  [pattern`(?:, )?\b${FILLER},?`, ' '],
  [pattern`(^|[.!?] )(?:${OPENER},? )+`, '$1'],
  [pattern`(?<!would |'d )\blike (?=${QUANTITY})`, 'about '],
  [pattern`\bway (?=more|too|worse|bigger|less)`, 'far '],
  [pattern`(?<!\b${PREPOSITION} )\bits\b`, "it's"],
  [pattern`\b(${ARTICLE}|root|to|will|could|can) because\b`, '$1 cause'],
  [pattern` [+&] `, ' and '],
  [
    pattern`\bt(?: and |&| n )m\b( today)?[,:]?(?= me\b| ${QUANTITY})`,
    'time and materials$1:',
  ],
  [pattern`\bt(?: and |&| n )m\b`, 'time and materials'],
  [pattern` like (?:s?he|they) (?:told me|said)(?: when I [a-z]+ it)?`, ''],
];

/** Spells shorthand out, and drops the noises of speech. */
export function asWriting(spoken: string): string {
  const spelled = spoken
    .replace(/[‘’]/g, "'")
    .replace(/^\s*[-*•] /gm, '')
    .replace(/[.,;]?\s*\n\s*/g, '. ')
    .replace(
      /(?<![\p{L}\d_'/-])[a-z'/]+(?![\p{L}\d_-])/giu,
      word => SHORTHAND.get(word.toLowerCase()) ?? word,
    );
  return applyRules(spelled, TIDYING);
}
