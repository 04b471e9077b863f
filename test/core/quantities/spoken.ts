const SMALL =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** A whole number below a million, in words. */
export function spoken(number, { and = false, hyphen = false } = {}) {
  if (number < 20) return SMALL[number];
  if (number < 100) {
    const tens = TENS[Math.floor(number / 10) - 2];
    return number % 10
      ? `${tens}${hyphen ? '-' : ' '}${SMALL[number % 10]}`
      : tens;
  }
  const [scale, name] = number < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  const head = `${spoken(Math.floor(number / scale), { and, hyphen })} ${name}`;
  const rest = number % scale;
  return rest
    ? `${head} ${and && rest < 100 ? 'and ' : ''}${spoken(rest, { and, hyphen })}`
    : head;
}
