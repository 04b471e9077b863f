import { phraseList, phraseTable } from '../../quantities/phrases';
import { wordSet } from '../../quantities/wordSet';

const NOT = 'not|isnt|arent|aint|dont|doesnt|wont|never';
const CUSTOMER = 'owner+|customer+|cust|homeowner+|ho|client+|tenant|landlord';
const TRADES =
  'gc|builder|painter+|electrician|plumber|sparky|decorator|plasterer|roofer|landscaper|drywaller|tiler|joiner|mason|arborist|installer|carpenter';
const SUPPLIES = `supplies|supplying|provides|providing|handles|handling|does|doing|digs|paints|patches|moves|removes|hauls|clears|buys|arranges|pulls|connects|sorts|sorting`;

/**
 * Words that limit the work. `only`, `exclude`, `stop`, `handOff` and `condition` do so plainly.
 * `proviso`, `narrow`, `negate`, `others` and `party` may limit it, or may just describe the site.
 */
export const LIMIT_CUES = phraseTable({
  only: `only|solely|exclusively, limited|confined|restricted|limit|confine|restrict *? *? to,
    just do|doing? the|that|this|those|these|walls|labor|labour|upstairs|downstairs|front|back, nothing else|more|but, no other`,
  exclude: `exclude~|excl|exclusion+|except|exception|untouched|nic,
    ${NOT} be? include~|incl|inc|touch~|doing, not covered, i|we dont|wont do|go|handle|supply|cover|haul|patch|fix|repair|install, ${NOT} on us|me, 
    ${NOT} part of, ${NOT} in|on this|scope|my|our, not in the price|scope|quote, 
    not my|our job|scope|work, by others|another, someone|somebody else|elses, out|outside of? the|this|our? scope,
    separate|different|another|own|new|sep ticket|job|quote|estimate|order|variation|conversation|change|bid|co,
    is|are|be|thats separate, would|will|thatll|thatd be extra, separately, leave|leaving|left *? *? *? *? alone, hands off, off limits,
    stay~ out|off|away, stay~|remain+ put|as|where, other than, everything|everywhere but, dont|never paint|cut|remove|move|disturb|replace|open|spray|dig|demo|tile|wrap|mess|bother,
 do not paint|cut|remove|move|disturb|replace|open|spray|dig, apart from, skip|skipping`,
  stop: `stop+|stopping|ends|ending|terminate|terminating *? at|before|where, stop+|stopping short|there,
    as far as, no|not any? further|farther|higher|deeper, not|nothing|dont|wont go|going|extend|continue? past|beyond`,
  handOff: `by the|their|your|his|her|a|an? ${CUSTOMER}|${TRADES}|you,
 himself|herself|themselves|yourself, is|are|thats|its on him|her|them, down to him|her|them, not ours|mine|us|me, he|she supplies|provides|handles|paints|patches|digs|hauls, is|are|thats the? * job|responsibility, his|her|their problem|job|responsibility|lookout,
    ${CUSTOMER}|${TRADES} is? ${SUPPLIES}, ${CUSTOMER}|${TRADES} to|will, doing|do|does|handle his|her|their own`,
  condition: `provided the|that|they|he|she|it+, as|so long as, only if|once, subject to, pending|assuming|contingent,
 dont|not order|start|begin|proceed *? *? until|till|before`,
  proviso: 'if|once|after|when|until|unless|provided|must|first|depend~',
  others: `by the|their|his|her, their *? will|does|handles|terminates|connects|installs|finishes|programs|supplies|paints|hooks`,
  narrow: 'just|alone|strictly, up|down to the, thats it|all',
  negate: `no|nothing|none|neither|nor|without|cannot|cant|${NOT}, w / o, leave~|stay~,
    be|is|are left, left in|as|for|to, remain+|keep~|kept|retain~|reuse~,
    unchanged|undisturbed|unpainted|unfinished|unaffected|intact|omit|omitted|omitting|avoid|avoiding|separate|declined,
    instead of, rather than, in place|lieu of, responsible|responsibility|lack~|missing, outside *? *? hours`,
  party: `${CUSTOMER}|${TRADES}|you|your|will`,
  none: `not|than only|just, only way|thing|problem|reason|option|because|just|one, no charge|problem|wait|sorry|idea|good|way|longer|make|actually|hang|hold|scratch|no|tell|lets|its|thats,
    no sense|use|shock|sweat|fun|offense|lie|argument|complaints|question|biggy|need|chance|telling|fuss|stress|big|rush|hurry|worries|kidding|joke|wonder|luck|doubt|clue|surprise|biggie|drama+|bother|answer|choice|point|matter|signal|cost|extra|thanks,
    not sure|happy|thrilled, not the end|best|first|worst|same|right|problem|issue, as far as i|we, dont know|think, no one, or not, cash only, not doing that again, we|i|crew|team|work will, skip sheathing|trowel|troweled|hire|bin, a|the|yard|yd|another|second|extra|mini skip,
    just the way|same|usual, just this morning|afternoon|week`,
});

/** Words by which a draft takes something into the work. */
export const INCLUSIONS = phraseList(`
  is|are|be also|all|both? included|covered, is|are also? part of, will|is|are also, as well, including|include+|covers|plus, along|together with, as well as,
    continue~|extend~|carrying on? past|beyond|through|around|into`);

export const ONLY_DESCRIBES = phraseList(`
  only has|have|had|got|gets|getting|took|takes|found|been|rated|reads|reading|shows|goes|works|runs|lasted|held|noticed|told|came|putting|pulling|bid|quoted|figured`);

/** After "no" or "not" these name work that is left out, where other words describe the site. */
export const KINDS_OF_WORK = wordSet(`
  paint patch drywall plaster repair+ haul disposal removal demo cleanup touch touchup permit+
  electrical work repaint stain texture finish restoration replacement carpentry prep changes
  backfill reinstatement making`);

/** Words in "-ing" that say how things are, not what is done. */
export const STATES = wordSet(`
  working draining cooling heating holding getting going happening running leaking firing closing
  opening venting flashing blocking grounding bonding footing backing sitting looking kidding
  charging coming turning spinning flushing latching sticking reading showing moving
  keeping starting lighting pulling drying paying saying warning parking ceiling existing
  building bearing thing anything something morning kicking passing responding sheathing`);

/** The last words of cues that come after what they limit, as in "the bar is not included". */
export const FOLLOWS_ITS_SUBJECT = wordSet(`
  included excluded covered touched untouched others else elses separate separately ticket job
  quote scope stay~ put as remain+ ours mine him her them alone this unchanged nic himself herself
  themselves higher deeper problem responsibility conversation order co us me also well`);

/** What follows a leading "only" when it limits the work: "they only want the stair side". */
export const ONLY_LIMITS = wordSet(`
  the that this those these do does want+ need+ cover+ on in for to up from between during after
  before where what go paint replace fix patch repair clean touch work`);

export const STATED_EXCLUSIONS = phraseList(
  'is|are excluded, is|are not included',
);

export const PUTS_WORK_OFF = phraseList(
  'later|wait|someday|fine|maybe|tbd|hold|own|if, next year|spring|time',
);
