import { phraseTable } from '../../quantities/phrases';
import { wordSet } from '../../quantities/wordSet';

const NOT = 'not|isnt|arent|aint|dont|doesnt|wont|never';
const OTHERS = `owner|owners|customer|homeowner|homeowners|client|tenant|landlord|gc|builder|painter|painters|electrician|plumber|sparky|decorator|plasterer|roofer|landscaper|drywaller|tiler|carpenter`;

/**
 * Words that limit the work. `only`, `exclude` and `stop` do so plainly.
 * `narrow` and `negate` may limit it, or may just describe the site.
 */
export const LIMIT_CUES = phraseTable({
  only: `only|solely|exclusively, limited|confined|restricted|limit|confine|restrict *? *? to,
    just the|that|this|those|these`,
  exclude: `exclude|excludes|excluded|excluding|excl|exclusion|exclusions|except|untouched,
    ${NOT} be? include|included|including|incl|inc|cover|covered|touch|touching|touched|doing,
    ${NOT} part of, ${NOT} in|on this|scope|my|our, not in the price|scope|quote, not ours|mine|us|me,
    not my|our job|scope|work, by others|another, someone|somebody else|elses, out|outside of? the|this|our? scope,
    separate|different|another|own ticket|job|quote|estimate|order|variation|conversation|change|bid,
    is|are|be|thats separate, separately, leave|leaving|left *? *? *? *? alone, hands off, off limits,
    stay|stays|staying|keep out|off|away, stay|stays|staying|remain|remains put|as|where, other than, apart from, skip|skipping`,
  stop: `stop|stops|stopping|end|ends|ending|terminate|terminating right|short? at|before|where, stop|stops|stopping short,
    as far as, no|not any? further|farther, not|nothing|dont|wont go|going|extend|continue? past|beyond`,
  narrow: 'just|alone|strictly, up|down to the, thats it|all',
  negate: `no|nothing|none|neither|nor|without|cannot|cant|${NOT}, leave|leaves|leaving|left|stay|stays|staying,
    remain|remains|remaining|keep|keeps|keeping|kept|retain|retained|retaining|reuse|reused|reusing,
    unchanged|undisturbed|unpainted|unfinished|intact|omit|omitted|omitting|avoid|avoiding|separate|declined,
    instead of, rather than, in place|lieu of, responsible|responsibility, himself|herself|themselves|yourself,
    by the|their|your|a|an? ${OTHERS}, ${OTHERS} will|to|is|does|supplies|supplied|provides|handles,
    you will, by you, on him|her|them`,
  none: `not only|just, only way|thing|problem|reason|option|because|if|when|after|once|just, no charge|problem|wait|sorry|idea|good|way|longer,
    not sure|happy|thrilled, as far as i|we, dont know|think, no one, at no`,
});

/** After "no" or "not" these name work that is left out, where other words describe the site. */
export const KINDS_OF_WORK = wordSet(`
  paint patch drywall plaster repair repairs haul disposal removal demo cleanup touch touchup
  permit permits electrical work repaint stain texture finish restoration replacement carpentry
  prep changes sealer primer backfill reinstatement make other`);

/** Words in "-ing" that say how things are, not what is done. */
export const STATES = wordSet(`
  working draining cooling heating holding getting going happening running leaking firing closing
  opening venting flashing blocking grounding bonding footing backing sitting looking kidding
  charging coming turning spinning flushing latching sticking reading showing making moving
  keeping starting lighting pulling drying paying saying warning parking ceiling existing
  building bearing thing anything something morning kicking passing responding`);
