import { ratioOf, type Figure } from './figure';
import { readAnyNumber } from './numbers';
import { behind } from './phrases';
import { walk } from './tokens';
import { measures, readUnit } from './units';

const LEADS = {
  needs: 'need+|want+|takes|requires, calls for, need+|has to be',
  reads: 'nameplate|plate|gauge|spec+|code says',
  is: 'its|is|theyre|thats|actually|really|but, should be',
};
const REACH = 20;
const FARTHEST_RATIO = 4;

/** A bare number set against a like measure: "not 120 volt, it's 240", "only 100 amp, needs 200". */
export const answersAMeasure = (figure: Figure): unknown => {
  const lead = behind(figure.from, LEADS);
  return (
    lead &&
    (lead.tag === 'reads' ||
      walk(lead.from.prev, 'prev', REACH).some(token => {
        const number = readAnyNumber(token);
        const unit = number && readUnit(number.to)?.tag;
        // "Only 200 square feet so it's four fifty" is a price.
        return (
          unit &&
          !measures(unit, 'time') &&
          ratioOf(number, figure) <= FARTHEST_RATIO &&
          (lead.tag === 'needs' ||
            behind(token, 'not|isnt|wasnt|thought !STOP?5') ||
            (measures(unit, 'rating') && behind(token, 'only !STOP?5')))
        );
      }))
  );
};
