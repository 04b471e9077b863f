function list(text: string): string[] {
  return text.trim().split(/\s*,\s*/);
}

/** A pattern for any one of these comma-separated phrases, longest first. */
export function anyOf(phrases: string): string {
  const longestFirst = list(phrases).sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|')})(?![\\w'-])`;
}

/** A case-blind pattern, in which backslashes need no escape. */
export function pattern(
  text: TemplateStringsArray,
  ...parts: string[]
): RegExp {
  return new RegExp(String.raw(text, ...parts), 'i');
}

export function everywhere(once: RegExp): RegExp {
  return new RegExp(once, `${once.flags}g`);
}

function table(pairs: string): Map<string, string> {
  return new Map(list(pairs).map(pair => pair.split('=') as [string, string]));
}

const WORK_VERBS = `add, adjust, build, bury, cap, carpet, carry, case, caulk, change, chase, clean, clear, connect,
  cut, demo, dig, drill, extend, extract, fill, fit, fix, frame, hang, haul, install, insulate, jet, lay,
  lower, mastic, mount, move, open, paint, patch, plane, pour, prime, pull, put, raise, rebed, rebuild, redo, refeed,
  refinish, reframe, regrout, rehang, rekey, relocate, remove, rent, repaint, repair, repipe, replace, reroute,
  reseal, reset, restain, rework, rewire, rip, run, sand, scrape, seal, set, sister, skim, snake, strip,
  supply, swap, tear, test, tile, trace, treat, trench, upgrade, widen, wire`;

const IRREGULAR = table(
  'built=build, dug=dig, hung=hang, laid=lay, ran=run, rebuilt=rebuild, redone=redo, torn=tear',
);

/** "moved" and "moving" give "move". Undefined for a word that names no work. */
export function workVerbOf(form: string): string | undefined {
  const word = form.toLowerCase();
  const stem = word.replace(/(ed|ing)$/, '');
  const guesses =
    word === stem
      ? [word]
      : [word, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
  return (
    IRREGULAR.get(word) ??
    guesses.find(guess => list(WORK_VERBS).includes(guess))
  );
}

export const VERB = anyOf(WORK_VERBS);
/** Work verbs that are as often the name of a thing. */
export const NOUN_TOO = anyOf(
  'cap, carpet, mastic, tile, case, caulk, change, demo, drill, frame, paint, patch, plane, run, sand, seal, set, strip, supply, test, upgrade, wire, lower, open, clear, clean, repair',
);
export const ARTICLE = anyOf(
  'a, an, the, this, that, these, those, his, her, their, our, my, some, all, both, another, any, each, every',
);
export const PREPOSITION =
  anyOf(`about, above, across, after, along, around, as, at, before, behind, below, between, by, down, for, from, in,
  inside, instead, into, like, near, of, off, on, onto, out, over, past, per, than, through, to, under, until, up, with, without`);
export const JOINER = anyOf(
  'and, or, but, so, then, plus, if, unless, when, while, where, which, who, what, why, because, since, once, now, not',
);
export const AUXILIARY =
  anyOf(`is, are, was, were, be, been, has, have, had, will, would, can, could, should, must, do, does, did,
  isn't, aren't, wasn't, won't, can't, don't, doesn't, didn't, need, needs, want, wants, get, gets`);
export const SUBJECT =
  anyOf(`I, I'm, I'll, I'd, I've, we, we're, we'll, we'd, we've, he, he's, he'll, she, she's, she'll,
  they, they're, they'll, they've, you, it's, that's, there's`);
export const HEDGE = anyOf(
  'about, around, roughly, approximately, maybe, probably, another, an extra, up to, at least, at most, no more than',
);
export const TELLING = anyOf(
  'told, said, quoted, ballparked, showed(?! up), spoke, talked, mentioned',
);

export const SHORTHAND =
  table(`thru=through, w=with, w/=with, w/o=without, galv=galvanized pipe, rm=room, approx=about,
  aff=above the finished floor, dehus=dehumidifiers, rads=radiators, sparky=electrician, rockers=drywall crew,
  gotta=need to, gonna=going to, wanna=want to, cause=because, cuz=because, coz=because, cos=because, bc=because, b/c=because,
  i=I, im=I'm, id=I'd, ive=I've, i'm=I'm, i'd=I'd, i'll=I'll, hes=he's, shes=she's, theyre=they're, thats=that's, theres=there's,
  wont=won't, cant=can't, dont=don't, doesnt=doesn't, didnt=didn't, isnt=isn't, wasnt=wasn't, arent=aren't,
  gfci=GFCI, gfcis=GFCIs, afci=AFCI, pex=PEX, pvc=PVC, emt=EMT, hepa=HEPA, hvac=HVAC, osb=OSB, lvp=LVP, tv=TV, ev=EV, ac=AC,
  romex=Romex, monday=Monday, tuesday=Tuesday, wednesday=Wednesday, thursday=Thursday, friday=Friday, saturday=Saturday, sunday=Sunday`);
