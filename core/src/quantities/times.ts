import { readCardinal } from './cardinals';
import {
  isWhole,
  joined,
  lookUp,
  partOf,
  type Part,
  type Reader,
} from './figure';
import { readPieces } from './numbers';
import { ahead } from './phrases';
import { readUnit } from './units';

// "10p-4a" holds two times. Alone, "4a" is amps.
const HALF_OF_DAY = {
  am: `am|midnight, oclock? in the morning, this|tomorrow morning
^p !STOP?3 _ ^a, [^a] !STOP?4 ^p`,
  pm: `pm|tonight|noon|midday, ^p
oclock? in the afternoon|evening, this afternoon|evening`,
  '': 'oclock, o clock',
};
const OFFSETS = {
  0.5: 'half past, [half] !DIGITS|a|dozen',
  0.25: 'a? quarter past|after',
  '-.25': 'a? quarter to|till|til',
};

/** A plain clock time, as hours on a 12-hour dial: "2:30 pm" and "14:30" are both 2.5 pm. */
export const readTime: Reader = from => {
  const plainly = ahead(from, 'noon|midday|midnight')
    ? partOf(12, from, from)
    : (readWithColon(from) ?? readWithOffset(from));
  const number = plainly ?? readPieces(from) ?? readCardinal(from);
  const half = number && ahead(number.to, HALF_OF_DAY);
  const time = plainly ?? (half && asHours(number));
  if (time) return onDial(joined(time, half ?? time), half?.tag);
};

/** A number as a time of day, if it can be one: "seven thirty", "0800", "2.30". */
export const asHours = (number: Part): Part | undefined => {
  const { value } = number;
  if (isWhole(number) && value < 25) return number;
  const digits = value < 24 ? Math.round(value * 100) : value;
  const minutes = digits % 100;
  if (digits > 99 && digits < 2400 && minutes < 60)
    return joined(number, number, (digits - minutes) / 100 + minutes / 60);
};

export const onDial = ({ value, from, to }: Part, half?: string): Part =>
  value < 1
    ? partOf(value + 12, from, to, half || 'am')
    : value < 13
      ? partOf(value, from, to, half)
      : partOf(value - 12, from, to, 'pm');

const readWithColon: Reader = from => {
  const { text: minutes, next } = from.next.next;
  if (
    ahead(from.next, ': ^* !pitch|slope|fall|ratio|mix|gradient|roof|scale') &&
    +from.text < 25 &&
    /^[0-5]\d$/.test(minutes)
  )
    return partOf(+from.text + +minutes / 60, from, next);
};

const readWithOffset: Reader = from => {
  const offset = lookUp(from, OFFSETS);
  const hour = offset && readCardinal(offset.to);
  if (hour && hour.value < 13 && !readUnit(hour.to))
    return joined(offset, hour, hour.value + offset.value);
};
