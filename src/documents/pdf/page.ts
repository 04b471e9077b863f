import type { PrintJob } from '../../device';

const MARGIN = 40;
const LETTER = { width: 612, height: 792, margin: MARGIN };
const A4 = { width: 595, height: 842, margin: MARGIN };
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function pageFor(country: string): PrintJob['page'] {
  return LETTER_COUNTRIES.includes(country.toUpperCase()) ? LETTER : A4;
}
