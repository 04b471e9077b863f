import { LIMITS } from '../../limits';
import { isWhole, type Figure } from '../../quantities/figure';
import { ahead, behind, skip } from '../../quantities/phrases';
import { priceSense } from '../../quantities/prices';
import { thingOf, thingRun } from '../../quantities/things';
import {
  lengthOf,
  runOf,
  spanOf,
  walk,
  type Run,
  type Token,
} from '../../quantities/tokens';
import { measures } from '../../quantities/units';
import {
  isContentWord,
  isPlace,
  isPlural,
  isWorkVerb,
} from '../../quantities/wordClasses';
import { isOneOf } from '../../quantities/words';
import type { LineSuggestion } from '../types';
import { decimal } from './decimal';
import { crewOf } from './labor';

const POSITIONS = `
wide|tall|high|deep|long|thick|apart|away|higher|lower|left|short|back|centers|oc|aff
times|trips|visits|places|spots|areas|sides|rooms|bedrooms|bathrooms|floors|stories|storeys
things|ways|people|kids|tenants|ones|options|closer|further|square|layers|colors|colours`;
const PLACED_BY = 'a|an|the|at|up|down|over|by|within|every|is|was|than|from';
const SIZING_UNITS = 'foot|footer|gallon|yard|meter|liter';
const SOLD_WHOLE =
  'heater|tank|cylinder|dumpster|skip|gate|ladder|door|vanity|ceiling+|tub';
const LEADING_NAME = 2;
const NAME_ENDS =
  /(?:[^e]ed|ly)$|^(?:figure|call|add|run|take|takes|took|make|put|let|scratch|hang|left|right)$/;

type FiguresByStart = Map<Token, Figure>;

/** Things counted or measured out: "three outlets", "50 ft 12/2", "two 4x4 posts". */
export function materialsIn(note: string, figures: Figure[]): LineSuggestion[] {
  const firm = figures.filter(
    figure => !figure.retracted && !priceSense(figure),
  );
  const starts = new Map(firm.map(figure => [figure.from, figure]));
  const lines: LineSuggestion[] = [];
  let done = 0;
  for (const figure of firm) {
    const { from } = figure;
    if (from.at < done || !isQuantityOfGoods(figure)) continue;
    const name = nameAfter(figure, starts);
    if (!namesGoods(figure, name)) continue;
    // In "LED tape 16 ft 3000K" the name comes first.
    const reach = isOnlyARating(name, starts)
      ? Math.min(LEADING_NAME, from.at - done)
      : 0;
    const first = walk(from.prev, 'prev', reach, isNoName).pop() ?? from;
    const { to } = lengthOf(name) ? name : figure;
    done = to.at;
    lines.push({
      kind: 'material',
      span: spanOf(runOf(first, to)),
      description: [runOf(first, from), name]
        .filter(lengthOf)
        .map(spanOf)
        .map(({ start, end }) => note.slice(start, end))
        .join(' ')
        .replace(/\s+/g, ' ')
        .slice(0, LIMITS.shortText),
      quantity: decimal(figure.value),
      unit: figure.unit || 'ea',
    });
  }
  return lines;
}

function isOnlyARating(name: Run, starts: FiguresByStart): boolean {
  const size = starts.get(name.from);
  return size?.to === name.to && measures(size.unit, 'rating');
}

const isNoName = (token: Token): boolean =>
  !isContentWord(token) || isWorkVerb(token);

function isQuantityOfGoods(figure: Figure): boolean {
  const { value, unit, from, to } = figure;
  if (!isOneOf(figure.kind, 'amount range')) return false;
  if (value < 0.01 || value >= LIMITS.amount - 1 || crewOf(figure))
    return false;
  if (!unit)
    return (
      isWhole(figure) &&
      !behind(from, 'a|an|at|was|spaces|units|rooms|floors|buildings')
    );
  if (
    !measures(unit, 'length area volume weight pack') ||
    isOneOf(unit, 'in mm cm mil mm² mi km')
  )
    return false;
  if (measures(unit, 'pack') || to.text === 'of') return true;
  // "50 gallon heater" says which heater, where "50 ft romex" says how much.
  if (
    value > 1 &&
    (behind(to, SIZING_UNITS) ||
      thingOf(figure).some(word => ahead(word, SOLD_WHOLE)))
  )
    return false;
  return !behind(from, PLACED_BY) && !measures(unit, 'weight');
}

function namesGoods({ value, unit }: Figure, name: Run): boolean {
  const [first, last] = [name.from, name.to.prev];
  if (!lengthOf(name)) return unit !== '' && !measures(unit, 'length');
  if (ahead(first, POSITIONS) || ahead(last, POSITIONS) || first.text === 'btu')
    return false;
  if (unit || isPlural(last)) return true;
  // A large number before a singular is a year, a model or a room.
  return value === 1 ? !isPlace(last) : lengthOf(name) > 1 && value < 100;
}

/** The product's name, with any size in it: "of 1/2 pex", "8 ft rods". */
function nameAfter(figure: Figure, starts: FiguresByStart): Run {
  const from = skip(thingRun(figure).from, 'more|extra|additional|new|same?3');
  const size = starts.get(from);
  const sized =
    size &&
    !measures(size.unit, 'time') &&
    isOneOf(size.kind, 'amount size') &&
    !crewOf(size);
  const words = thingRun(sized ? size : runOf(from, from));
  const endsInPlural = isPlural(words.to.prev);
  let to = words.from;
  while (
    to !== words.to &&
    (endsInPlural || to === words.from || !NAME_ENDS.test(to.text))
  )
    to = to.next;
  // "T&G", "T & E", "T and E".
  if (
    ahead(to, '& ^*') ||
    (ahead(to, '&|and|+') &&
      [to.prev, to.next].every(({ text }) => /^[b-hj-z]$/.test(text)))
  )
    to = to.next.next;
  const label = starts.get(to);
  return runOf(
    from,
    label?.kind === 'label' && to !== from ? thingRun(label).to : to,
  );
}
