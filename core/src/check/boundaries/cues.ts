const NOT = 'not|isnt|arent|aint|dont|doesnt|wont|never';
const PARTY =
  'owner+|customer+|cust|homeowner+|ho|client+|tenant|landlord|gc|builder|painter+|electrician|plumber|sparky|decorator|plasterer|roofer|landscaper|tiler|joiner|mason|installer|carpenter';
const DISTURB =
  'paint|cut|remove|move|disturb|replace|open|spray|dig|demo|tile|wrap|mess|bother';

/**
 * Words that limit the work, by the kind of limit. Those under a "?" more often
 * just describe the site. The untagged phrases share their words and limit nothing.
 */
export const LIMIT_CUES = {
  only: `only|solely|exclusively
limit~|confine~|restrict~ *?2 to
just do|doing? THE|walls|labor|*stairs|front|back
nothing else|more|but
[thats it] the|we|i|im
and thats it|all
no other`,
  not: `exclude~|excl|exclusion+|except|exception|untouched|nic|separately|skip|skipping
${NOT} be? include~|incl|inc|touch~|doing
not covered|being
left out
[i|we dont|wont] VERB|supply|haul|shift|lift
i|we dont|wont do|go|handle
${NOT} part of
${NOT} in|on this|scope|my|our|us|me
isnt|arent in it
not in the price|scope|quote
not my|our job|scope|work
by others|another
someone|somebody else+
out|outside of? the|this|our? scope
!STOP _ separate|different|another|own|new|sep ticket|job|quote|estimate|order|variation|conversation|change|bid|co
is|are|be|thats separate
[is|are extra] PAUSE
would|will|thatll|thatd be extra
leave|leaving|left *?4 alone
hands off
off limits
stay~|keep *?3 off
stay~|keep out|away
PLURAL _ bar the
stay~|remain+ put|as|where
other than
apart from
everything|everywhere but
rest *?3 stay+
dont|never ${DISTURB}
do not ${DISTURB}`,
  stop: `stop+|stopping|ends|ending|terminate|terminating *? at|before|where
stop+|stopping short|there
as far as
[end|quit|finish at] the
no|not any? f*rther|higher|deeper
not|nothing|dont|wont go|going|extend|continue? past|beyond`,
  by: `himself|herself|themselves|yourself
by the|their|your|his|her|a|an? ${PARTY}|you
is|are|thats|its on him|her|them
down to the? him|her|them|client|owner
not|isnt|arent ours|mine|us|me
he|she supplies|provides|handles|paints|patches|digs|hauls
their * handles|terminates|connects|installs|finishes|supplies
is|are|thats|its *?2 *s|another job|responsibility|problem|deal|business
is|are the? *s to VERB|clear
* PAUSE *ing [by the] !PLACE|door|window|sink|stairs|gate *? PAUSE
his|her|their problem|job|responsibility|lookout
[${PARTY}|company is? PLURAL|*ing|does] THE|it|them|his|her|their|WORD
${PARTY} to|will
doing|do|does|handle his|her|their own`,
  if: `pending|assuming|contingent|unless|permitting
thats if
!${PARTY}|he|she|they _ provided the|that|they|he|she|it+
as|so long as
only if|once
but not till|until
subject to
dont|not order|start|begin|proceed *?2 until|till|before`,
  'if?':
    'if|once|after|when|until|unless|provided|must|first|depend~|later|someday|tbd|maybe|wait|hold|fine|own, next year|spring|time',
  'only?': 'just|alone|strictly, up|down to the, thats it|all',
  'not?': `no|nothing|none|neither|nor|without|cannot|cant|${NOT}|leave~|stay~|remain+|keep~|kept|retain~|reuse~
unchanged|undisturbed|unpainted|unfinished|unaffected|intact|omit|omitted|omitting|avoid|avoiding
separate|declined|responsible|responsibility|lack~|missing
w / o
[he|she|they|it|that wont|never|dont|doesnt] !include
fine|good|ok|okay|solid|sound|dry|works|done except|other|apart
be|is|are left
left in|as|for|to
instead of
rather than stopping?
in place|lieu of
outside *?2 hours`,
  'by?': `[${PARTY}|you|your|will] !be|also|take|add|include|need|require|not
*ed|done|out|is|be _ by the|their|his|her`,
  '': `not|than|wasnt|isnt only|just
the|new stops
only way|thing|problem|reason|option|because|just|one
no problem|wait|sorry|idea|good|way|longer|make|actually|hang|hold|scratch|no|tell|lets|its|thats
no sense|use|sweat|fun|lie|question|big*|need|chance|telling
no rush|hurry|worries|kidding|joke|wonder|luck|doubt|surprise|drama+|bother|answer|choice|point
no matter|signal|cost|extra|thanks|one
not sure|happy|thrilled
not the first|same|right|problem
as far|long as i|im|ive|we|were|weve|my|youre
got|have|at|to|from another|new|different job
someone|somebody else *ed|put|did
stop|stopping at *?2 supply|store|shop|office
dont know|think
or not
[only need+] QTY
even if
no *? charge+|fee|needed|required
stops|ends !STOP?6 so
cash only
we|i|crew|team|work will
skip sheathing|trowel~|hire|bin
a|the|yard|yd|another|second|extra|mini skip
just the way|same`,
};

/** Words by which a draft takes something into the work. */
export const INCLUSIONS = `including|include+|covers|plus
is|are|be also|all|both? included|covered
is|are also? part of
will|is|are also
as well as?
along|together with
continue~|extend~|carrying on? past|beyond|through|around|into`;

/** The last words of cues that come after what they limit, as in "the bar is not included". */
export const FOLLOWS_ITS_SUBJECT = `
included|excluded|covered|touched|untouched|others|else+|separate|separately|ticket|job|quote
scope|stay~|put|as|remain+|ours|mine|him|her|them|alone|this|unchanged|nic|*self|*selves|higher
deeper|problem|responsibility|conversation|order|co|us|me|also|well`;

export const STATED_EXCLUSIONS = 'is|are excluded, is|are not included';
