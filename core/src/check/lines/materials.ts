import { LIMITS } from '../../limits';
import type { Figure, Part } from '../../quantities/figure';
import { priceSense } from '../../quantities/prices';
import { thingOf, thingRun } from '../../quantities/things';
import {
  hasAt,
  spanOf,
  textAt,
  type Run,
  type Tokens,
} from '../../quantities/tokens';
import { dimensionOf } from '../../quantities/units';
import {
  isContentWord,
  isPlace,
  isPlural,
  WORK_VERBS,
} from '../../quantities/wordClasses';
import { isOneOf, wordSet } from '../../quantities/wordSet';
import type { LineSuggestion } from '../types';
import { decimal } from './decimal';
import { crewOf } from './labor';

const SOLD_BY = wordSet('length area volume weight pack');
const SIZES_ONLY = wordSet('in mm cm mil mm² mi km');
const POSITIONS = wordSet(`
  wide tall high deep long thick apart away higher lower left short back centres centers oc aff
  times trips visits places spots areas sides rooms bedrooms bathrooms floors stories storeys
  things ways people kids tenants ones options closer further square layers colors colours`);
const PLACED_BY = wordSet(
  'a an the at up down over by within every is was than from',
);
const SIZING_UNITS = wordSet('foot footer gallon yard metre meter litre liter');
const SOLD_WHOLE = wordSet(
  'heater tank cylinder dumpster skip gate ladder door vanity ceiling+ tub',
);
const NOT_NAMES = wordSet('more extra additional new same');
const LEADING_NAME = 2;
const NAME_ENDS =
  /(?:[^e]ed|ly)$|^(?:figure|call|add|run|take|takes|took|make|put|let|scratch|hang|left|right)$/;

/** Things counted or measured out: "three outlets", "50 ft 12/2", "two 4x4 posts". */
export function materialsIn(
  note: string,
  tokens: Tokens,
  figures: Figure[],
): LineSuggestion[] {
  const firm = figures.filter(
    figure =>
      !figure.tentative && !figure.retracted && !priceSense(tokens, figure),
  );
  const starts = new Map(firm.map(figure => [figure.from, figure]));
  const lines: LineSuggestion[] = [];
  let done = 0;
  for (const figure of firm) {
    const part = figure.parts.at(-1);
    if (!part || figure.from < done || !isQuantityOfGoods(tokens, figure))
      continue;
    const name = nameAfter(tokens, figure, starts);
    const named = name.to > name.from;
    if (!namesGoods(tokens, part, name)) continue;
    const lead = { from: figure.from, to: figure.from };
    // In "LED tape 16 ft 3000K" the name comes first.
    if (isOnlyARating(name, starts))
      while (
        lead.from > Math.max(done, lead.to - LEADING_NAME) &&
        isNameWord(tokens, lead.from - 1)
      )
        lead.from--;
    done = named ? name.to : figure.to;
    lines.push({
      kind: 'material',
      span: spanOf(tokens, { from: lead.from, to: done }),
      description: [lead, name]
        .filter(run => run.to > run.from)
        .map(run => spanOf(tokens, run))
        .map(({ start, end }) => note.slice(start, end))
        .join(' ')
        .replace(/\s+/g, ' ')
        .slice(0, LIMITS.shortText),
      quantity: decimal(part.value),
      unit: part.unit ?? 'ea',
    });
  }
  return lines;
}

function isOnlyARating(name: Run, starts: Map<number, Figure>): boolean {
  const part = starts.get(name.from)?.parts.at(-1);
  return part?.to === name.to && dimensionOf(part.unit) === 'rating';
}

const isNameWord = (tokens: Tokens, at: number): boolean =>
  isContentWord(tokens, at) && !WORK_VERBS.has(textAt(tokens, at));

function isQuantityOfGoods(tokens: Tokens, figure: Figure): boolean {
  const { value = 0, unit = null } = figure.parts.at(-1) ?? {};
  if (figure.kind !== 'amount' && figure.kind !== 'range') return false;
  if (value < 0.01 || value >= LIMITS.amount - 1 || crewOf(tokens, figure))
    return false;
  if (!unit)
    return (
      Number.isInteger(value) &&
      !hasAt(
        tokens,
        figure.from - 1,
        'a an at was spaces units rooms floors buildings',
      )
    );
  const dimension = dimensionOf(unit) ?? '';
  if (!SOLD_BY.has(dimension) || SIZES_ONLY.has(unit)) return false;
  if (dimension === 'pack' || textAt(tokens, figure.to) === 'of') return true;
  // "50 gallon heater" says which heater, where "50 ft romex" says how much.
  const spelling = textAt(tokens, figure.to - 1);
  if (
    value > 1 &&
    (SIZING_UNITS.has(spelling) ||
      thingOf(tokens, figure).some(word => SOLD_WHOLE.has(word)))
  )
    return false;
  return (
    !PLACED_BY.has(textAt(tokens, figure.from - 1)) && dimension !== 'weight'
  );
}

function namesGoods(tokens: Tokens, { value, unit }: Part, name: Run): boolean {
  const words = tokens.slice(name.from, name.to);
  const [first, last] = [words[0]?.text, words.at(-1)?.text];
  if (!first || !last) return unit !== null && dimensionOf(unit) !== 'length';
  if (POSITIONS.has(first) || POSITIONS.has(last) || first === 'btu')
    return false;
  if (unit || isPlural(last)) return true;
  // A large number before a singular is a year, a model or a room.
  return value === 1 ? !isPlace(last) : words.length > 1 && value < 100;
}

/** The product's name, with any size in it: "of 1/2 pex", "8 ft rods". */
function nameAfter(
  tokens: Tokens,
  figure: Figure,
  starts: Map<number, Figure>,
): Run {
  let { from } = thingRun(tokens, figure);
  while (NOT_NAMES.has(textAt(tokens, from))) from++;
  const size = starts.get(from);
  const sized =
    size &&
    dimensionOf(size.parts.at(-1)?.unit ?? null) !== 'duration' &&
    isOneOf(size.kind, 'amount size') &&
    !crewOf(tokens, size);
  const words = thingRun(tokens, { from, to: sized ? size.to : from });
  let to = words.from;
  const endsInPlural = isPlural(textAt(tokens, words.to - 1));
  while (
    to < words.to &&
    (endsInPlural || to === words.from || !NAME_ENDS.test(textAt(tokens, to)))
  )
    to++;
  // "T&G", "T & E", "T and E".
  if (
    hasAt(tokens, to, '& and +') &&
    ((tokens[to + 1]?.gap === 'none' && textAt(tokens, to) === '&') ||
      [to - 1, to + 1].every(at => /^[b-hj-z]$/.test(textAt(tokens, at))))
  )
    to += 2;
  const label = starts.get(to);
  return {
    from,
    to: label?.kind === 'label' && to > from ? thingRun(tokens, label).to : to,
  };
}
