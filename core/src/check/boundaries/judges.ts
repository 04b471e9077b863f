import {
  LIKELY,
  PLAIN,
  POSSIBLE,
  type Certainty,
} from '../../quantities/certainty';
import { ahead, around, behind } from '../../quantities/phrases';
import { MEASURED } from '../../quantities/priceWords';
import type { Run, Token } from '../../quantities/tokens';

/**
 * How surely a cue limits the work. Its position matters, since a note opens
 * with what is wrong and closes with what is left out.
 */
export type Judge = (cue: Run, position: number) => Certainty;

const DESCRIBES =
  'is|was|are|were|its|theres|has|have|had|got|found|thats|with|theyre|ive|hes|shes|basically|almost|to';
const AN_AMOUNT = 'a|an|about|like|at|the? QTY';
// "There's no drain, so..."
const GIVES_A_CAUSE = '!STOP?7 so';

/** After "no" or "not" these name work that is left out, where other words describe the site. */
const KINDS_OF_WORK = `
paint|patch|drywall|plaster|repair+|haul|disposal|removal|demo|cleanup|touch|touchup|permit+|work
electrical|repaint|stain|texture|finish|restoration|replacement|carpentry|prep|changes|backfill|reinstatement`;

/** Words in "-ing" that say how things are, not what is done. */
const STATES = `
work~|drain~|cool~|heat~|hold~|getting|going|happen~|running|leak~|fire~|close~|open~|vent~|flash~
block~|ground~|bond~|foot~|back~|sitting|look~|kidding|charge~|come~|turn~|spinning|flush~|latch~
stick~|read~|show~|move~|keep~|start~|light~|pull~|dry~|pay~|say~|warn~|park~|ceiling|exist~
build~|bear~|*thing|morning|kick~|pass~|respond~`;

const isAnActivity = (token: Token): unknown =>
  ahead(token, '*ing') && !ahead(token, STATES);

const plainIf = (sign: unknown): Certainty => (sign ? PLAIN : POSSIBLE);

/** What follows "only" when it limits the work: "they only want the stair side". */
const ONLY_LIMITS = `
PAUSE|the|that|this|those|these|do|does|doing|want+|need+|cover+|on|in|for|to|up|from|between
during|after|before|where|what|go|paint|replace|fix|patch|repair|clean|touch|work`;
const ONLY_DESCRIBES = `
has|have|had|got|gets|getting|took|takes|found|been|rated|read~|shows|goes|works|runs|lasted
held|noticed|told|came|putting|pulling|bid|quoted|figured
${MEASURED} _ QTY`;

/** "Kitchen only" limits the work. "It's only a hundred amp" and "the fan only hums" don't. */
export const asOnly: Judge = (cue, position) => {
  const { from, to } = cue;
  if (behind(from, DESCRIBES) && !ahead(to, 'the|for|doing')) return POSSIBLE;
  if (from.text !== 'only') return from.text === 'just' ? LIKELY : PLAIN;
  const describes =
    around(cue, ONLY_DESCRIBES) ||
    (position < 0.4 && ahead(to, '*s|*ed|*ing QTY')) ||
    (position < 0.5 && around(cue, 'WORD|QTY _ PLURAL|*ed'));
  const limits =
    around(cue, '*ing, QTY _') ||
    (behind(from, 'WORD') && !from.prev.elided) ||
    (behind(from, '!*') && !ahead(to, AN_AMOUNT));
  return plainIf(ahead(to, ONLY_LIMITS) || (limits && !describes));
};

/** "It won't touch it", "fine except the trap" and "got another job today" leave nothing out. */
export const asAnExclusion: Judge = (cue, position) => {
  const { from, to } = cue;
  const describes =
    ahead(
      from,
      `he|she|they|it|that _ wont|never|dont|doesnt
fine|good|ok|okay|solid|sound|dry|works|done _ except|other|apart`,
    ) && !behind(to, 'include');
  const chatter =
    ahead(from, 'another|new|different|own|some*') &&
    (around(cue, 'got|have|at|to|from _, *ed|for') ||
      (position < 0.4 && !behind(from, 'is|thats|a')));
  return plainIf(!describes && !chatter);
};

export const asAStop: Judge = ({ from, to }) =>
  plainIf(
    !ahead(to, '*?2 supply|supplier|store|shop|merchants|office|depot') &&
      !(ahead(from, 'stops|ends') && ahead(to, GIVES_A_CAUSE)),
  );

const HANDS_OVER =
  'VERB|do|supply|provide|handle|connect|clear|haul|arrange|buy|get|sort|empty|wire|water|disconnect';
const HISTORY =
  'was|were|tried|did|supposed|put|built|had|ran|hung|laid|bought|broke|found|hit|cut|saw|seen|asked|requested|approved|reported|flagged|damaged|caused|noticed|okd|signed|left|picked|chosen|selected';

/** "Backfill by owner" hands work to someone else. "He wired it himself" is history. */
export const asAHandOff: Judge = ({ from, to }) => {
  if (behind(to, 'to|will'))
    return plainIf(
      ahead(to, HANDS_OVER) &&
        !behind(from, 'told|tell|ask~|for|with|the|call~|per'),
    );
  if (ahead(to, 'like|want|not|in|out') && !ahead(from, 'by|not'))
    return POSSIBLE;
  if (behind(to, 'job'))
    return plainIf(
      behind(to, '*s|her|their|your|another|separate|different job'),
    );
  return plainIf(
    !behind(
      from,
      HISTORY + (ahead(from, '*self|*selves') ? '|*ed !STOP?8' : ' *?'),
    ),
  );
};

const LEFT_HOW =
  '*ly, !STOP?3 on|running|open|off|with|for|overnight|wet|dry|cold|hot|up|key+|note|invoice';
const OF_THE_SPEAKER =
  'going|getting|look~|kidding|joke~|say~|charge~|seeing|find~|feel~|like~|love~|buy~|take~|risk~|hold~|complain~|eat~';
const LACKED =
  'leaks|drips|room|access|space|questions|issue+|problems|damage|trouble|sign+|pressure|smell';
const DIAGNOSES = 'its|was|has|theres !STOP?3';

/** "No patching" and "not the bar" leave work out. "No floor drain" and "not draining" don't. */
export const asANegation: Judge = (cue, position) => {
  const { from, to } = cue;
  // "We're not hauling" reads as "were".
  const speaker = ahead(from, 'were|im _ not');
  if ((behind(from, DESCRIBES) && !speaker) || ahead(to, AN_AMOUNT))
    return POSSIBLE;
  const isWork = ahead(to, KINDS_OF_WORK) || isAnActivity(to);
  const namesWork = ahead(to.next, KINDS_OF_WORK);
  let plain;
  let afterthought;
  if (from.text === 'no') {
    afterthought =
      position >= 0.25 &&
      (isWork || !behind(from, 'DIGITS')) &&
      !(behind(from, 'and') && behind(from, DIAGNOSES)) &&
      ahead(to, 'WORD') &&
      !ahead(to, LACKED);
    plain = afterthought && (isWork || namesWork);
  } else if (from.text === 'not') {
    const standsApart =
      !behind(from, 'WORD') || (isWork && isAnActivity(from.prev));
    afterthought = standsApart && ahead(to, 'in|on|outside|*stairs|PLURAL');
    plain = ahead(to, 'the')
      ? !behind(from, DIAGNOSES) && !ahead(to, 'the * one')
      : (speaker &&
          position > 0.5 &&
          ahead(to, '*ing') &&
          !ahead(to, OF_THE_SPEAKER)) ||
        (standsApart &&
          (isWork ||
            (to.text === 'a' && namesWork) ||
            ahead(
              to,
              'behind|under|inside|into|past|beyond|above|below|around',
            )));
  } else {
    afterthought = ahead(from, 'but _ keep the, stay+ PAUSE');
    plain =
      ahead(
        from,
        'nothing in|inside|on|outside|*stairs|above|below|under|behind|gets|goes',
      ) ||
      (ahead(from, 'leave|leaving the|that|those|her|his|their|WORD') &&
        !ahead(to, LEFT_HOW));
  }
  return !plain && afterthought && position > 0.6 && !ahead(to, GIVES_A_CAUSE)
    ? LIKELY
    : plainIf(plain);
};

/** "As long as we're here" sets no condition. */
export const asACondition: Judge = (cue, position) =>
  plainIf(
    position >= 0.2 &&
      !around(
        cue,
        'we|were|im|i|ive|weve|youre, owner|customer|client|he|she|they|twice _',
      ),
  );

/** "Oiling by the parish" names who does it, and "patching by the door" where. */
export const asOthers: Judge = (cue, position) => {
  const { from, to } = cue;
  const plain =
    position >= 0.5 &&
    (from.text === 'their'
      ? !behind(to, 'will') || ahead(to, HANDS_OVER)
      : isAnActivity(from.prev) &&
        around(cue, 'PAUSE * _ !PLACE|door|window|sink|stairs|gate *? PAUSE'));
  return plain || behind(from, '*ed|done|out|is|be') ? plainIf(plain) : 0;
};

/** "Declan will dig" names a party, and "walls will be patched" none. */
export const asAParty: Judge = ({ to }) =>
  ahead(to, 'be|also|take|add|include|need|require|not') ? 0 : POSSIBLE;
