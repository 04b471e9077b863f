import { ahead, findPhrases } from '../../quantities/phrases';
import { covering, type Run, type Token } from '../../quantities/tokens';
import { wordGroups } from '../../quantities/words';
import { groupBy } from '../lists';
import type { Mention } from '../numbers/mentions';
import type { Pair } from '../numbers/pairing';
import type { Verdicts } from '../verdicts';
import { NOT, type Cap } from './caps';

/** "Three hours, then we talk" sets a cap without naming one. */
const IMPLIES_A_CAP = `
stop|cap|limit|max|tops|minimum|least|most|reassess|quit
then *?2 talk|call|check|see
than|past|beyond|over|after that
anything|not *?2 more|over|past
thats it|all`;

const OPPOSITES = wordGroups(
  'before|by|until|after under|less|over|more below|above within|beyond|more',
);

/** Whether each kept quantity also kept its "up to" or "at least". */
export const checkCaps = (
  pairs: Pair[],
  note: Token[],
  { fault, keep }: Verdicts,
): void => {
  let implied: Run[] | undefined;
  const capped = pairs.filter(
    ([said, wrote]) => said.firm && (said.cap || wrote.cap),
  );
  groupBy(capped, ([said]) => said.value + said.unit).forEach(group => {
    const find = (
      test: (said?: Cap, wrote?: Cap) => unknown,
    ): Pair | undefined =>
      group.find(([said, wrote]) => test(said.cap, wrote.cap));
    // Of several mentions: a plain reversal, else a cap kept, else a loose reversal, else one lost or added.
    const pair =
      find((said, wrote) => said && wrote?.firm && said.tag !== wrote.tag) ??
      find((said, wrote) => said?.tag === wrote?.tag) ??
      find(
        (said, wrote) =>
          said && wrote && (said.firm || areOpposites(said, wrote)),
      ) ??
      find(
        (said, wrote) =>
          said?.firm ||
          (wrote?.firm && !(implied ??= findPhrases(note, IMPLIES_A_CAP))[0]),
      );
    if (!pair) return;
    const [{ cap: said }, { cap: wrote }] = pair;
    if (said && said.tag === wrote?.tag) {
      if (said.firm) keep('boundary', said, [wrote]);
    } else if (
      // A reason describes the site, so only a plain reversal counts there.
      group.some(each => each[1].from.field !== 'reason') ||
      (said?.firm && wrote?.firm)
    ) {
      fault('boundary', ...pair.map(withItsCap));
    }
  });
};

const withItsCap = (mention: Mention): Run | undefined =>
  mention.cap && covering(mention.cap, mention);

const areOpposites = ({ from: one }: Cap, { from: other }: Cap): unknown =>
  // "No saws before 9" against "before 9:00".
  (ahead(one, NOT) && ahead(other, 'before|after')) ||
  OPPOSITES.some(
    words => words.includes(one.text) && words.includes(other.text),
  );
