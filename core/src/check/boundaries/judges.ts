import {
  LIKELY,
  PLAIN,
  POSSIBLE,
  type Certainty,
} from '../../quantities/certainty';
import { ahead, around, behind, skip } from '../../quantities/phrases';
import { MEASURED } from '../../quantities/priceWords';
import type { Run, Token } from '../../quantities/tokens';

/**
 * How surely a cue limits the work. Its position matters, since a note opens
 * with what is wrong and closes with what is left out.
 */
export type Judge = (cue: Run, position: number) => Certainty;

const DESCRIBES =
  'is|was|are|were|its|theres|has|have|had|got|found|thats|with|theyre|ive|hes|shes|to';
const AN_AMOUNT = 'a|an|about|like|at|the? QTY';

/** After "no" or "not" these name work that is left out, where other words describe the site. */
const KINDS_OF_WORK = `
paint|patch|drywall|plaster|repair+|haul|disposal|removal|demo|cleanup|touch|touchup|permit+|work
electrical|repaint|stain|texture|finish|restoration|replacement|carpentry|prep|changes|backfill|reinstatement`;

/** Words in "-ing" that say how things are, not what is done. */
const STATES = `
work~|drain~|cool~|heat~|happen~|running|leak~|fire~|close~|open~|vent~|flash~
block~|ground~|bond~|foot~|back~|sitting|come~|turn~|flush~|latch~
stick~|read~|show~|move~|keep~|start~|light~|pull~|dry~|pay~|warn~|park~|ceiling|exist~
build~|bear~|*thing|morning|pass~`;

const plainIf = (sign: unknown): Certainty => (sign ? PLAIN : POSSIBLE);

/** What follows "only" when it limits the work: "they only want the stair side". */
const ONLY_LIMITS = `
PAUSE|THE|do|does|doing|want+|need+|cover+|on|in|for|to|up|from|between
during|after|before|where|what|go|paint|replace|fix|patch|repair|clean|touch|work`;
const ONLY_DESCRIBES = `
has|have|had|got|gets|getting|took|takes|found|been|rated|read~|shows|goes|works|runs
held|told|came|putting|pulling|bid
${MEASURED} _ QTY`;

/** "Kitchen only" limits the work. "It's only a hundred amp" and "the fan only hums" don't. */
export const asOnly: Judge = (cue, position) => {
  const { from, to } = cue;
  if (behind(from, DESCRIBES) && !ahead(to, 'the|for|doing')) return POSSIBLE;
  if (from.text !== 'only') return from.text === 'just' ? LIKELY : PLAIN;
  const describes =
    around(cue, ONLY_DESCRIBES) ||
    (position < 0.4 && ahead(to, '*s|*ed|*ing QTY')) ||
    (position < 0.5 &&
      around(cue, 'WORD|QTY _ PLURAL|*ed|gave|left|sent|made|put'));
  const limits =
    around(cue, '*ing, QTY|in|up|out _') ||
    (behind(from, 'WORD') && !from.prev.elided) ||
    (behind(from, '!*') && !ahead(to, AN_AMOUNT));
  return plainIf(ahead(to, ONLY_LIMITS) || (limits && !describes));
};

const HANDS_OVER =
  'VERB|do|supply|provide|handle|connect|clear|haul|arrange|buy|get|sort|empty|wire|water|disconnect';
const HISTORY =
  'was|were|tried|did|supposed|put|built|had|ran|hung|laid|bought|broke|found|hit|cut|saw|seen|asked|requested|approved|reported|damaged|caused|signed|left|picked|chosen|selected';

/** "Backfill by owner" hands work to someone else. "He wired it himself" is history. */
export const asAHandOff: Judge = ({ from, to }, position) => {
  if (position < 0.35) return POSSIBLE;
  if (behind(to, 'to|will'))
    return plainIf(
      ahead(to, HANDS_OVER) &&
        !behind(from, 'told|tell|ask~|for|with|the|call~|per'),
    );
  return plainIf(
    !behind(
      from,
      HISTORY + (ahead(from, '*self|*selves') ? '|*ed !STOP?8' : ' *?'),
    ),
  );
};

const LEFT_HOW =
  '*ly, !STOP?3 on|running|open|off|with|for|overnight|wet|dry|up|key+|note|holes';
const OF_THE_SPEAKER =
  'going|getting|look~|kidding|joke~|say~|charge~|seeing|find~|feel~|like~|buy~|take~|risk~|hold~|eat~|drive~|save~';
const WHERE = 'behind|under|inside|into|past|beyond|above|below|around';
const LACKED =
  '!WORD, leaks|drips|room|access|space|questions|issue+|problems|damage|trouble|sign+|pressure|smell|power|heat|hot';

/** A closing remark is likelier to limit the work than to describe the site. */
const asAnAfterthought = (sign: unknown, position: number): Certainty =>
  sign && position > 0.6 ? LIKELY : POSSIBLE;

const isAnAct = (token: Token): unknown =>
  ahead(token, '*ing') && !ahead(token, OF_THE_SPEAKER);

const namesWork = (token: Token): unknown =>
  ahead(token, KINDS_OF_WORK) || (isAnAct(token) && !ahead(token, STATES));

const asNo: Judge = ({ to }, position) => {
  if (position < 0.25 || ahead(to, LACKED)) return POSSIBLE;
  return namesWork(to) || ahead(skip(to.next, 'or *'), KINDS_OF_WORK)
    ? PLAIN
    : asAnAfterthought(
        !ahead(to.next, 'is|are|was|were|yet|left, in there|it, !STOP?6 so'),
        position,
      );
};

const asNot: Judge = ({ from, to }, position) => {
  // "Fan not spinning" is a symptom.
  const standsApart = behind(from, '!WORD, just !STOP?9');
  return ahead(to, 'the * !one') ||
    (standsApart && (namesWork(skip(to, 'a')) || ahead(to, WHERE)))
    ? PLAIN
    : asAnAfterthought(
        ahead(
          to,
          'in|on|for|outside|*stairs|PLURAL|repaired|replaced|painted|patched',
        ),
        position,
      );
};

/** "No patching" and "not the bar" leave work out. "No floor drain" and "not draining" don't. */
export const asANegation: Judge = (cue, position) => {
  const { from, to } = cue;
  // "We're not hauling" reads as "were".
  if (
    position > 0.5 &&
    behind(to, 'were|im|STOP not, we are not') &&
    isAnAct(to)
  )
    return PLAIN;
  if (behind(from, DESCRIBES) || ahead(to, AN_AMOUNT)) return POSSIBLE;
  if (from.text === 'no') return asNo(cue, position);
  if (from.text === 'not') return asNot(cue, position);
  const leavesOut =
    from.text === 'nothing'
      ? ahead(to, WHERE + '|in|on|outside|*stairs|gets|goes')
      : position > 0.3 &&
        ahead(from, 'leave|leaving THE|her|his|their|WORD') &&
        !ahead(to, LEFT_HOW);
  return leavesOut
    ? PLAIN
    : asAnAfterthought(
        ahead(from, 'but _ keep the, WORD _ stay~'),
        position + 0.3,
      );
};
