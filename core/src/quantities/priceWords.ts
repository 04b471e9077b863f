import { LIKELY, PLAIN, POSSIBLE } from './certainty';

export const BEFORE_A_PRICE = {
  [PLAIN]: `
price~|cost~|charge~|fee+|upcharge|surcharge|chargeback|backcharge|deposit|bill~|invoiced|credit~
discount|refund|pay~|paid|payment|owe+|budget|allowance|subtotal|sum|amount|markup|deductible
hourly|labor|day|daily|flat|overtime|standard|agreed|emergency|my|our|usual|weekend rate`,
  [LIKELY]: `
told|tell|quote~|ballpark~|agreed|offered|shook|settled
run+|gave her|him|them|you
do|did it|them|both|THE for
the lot for
PAUSE|a|its|thats flat
an even
good|fine|ok|okay|happy|cool with|w
hour+|hr+|h at|@`,
  [POSSIBLE]: `
said|say+|bid|est|difference|estimate~|total~|totalling|figure~|thinking|reckon|rate|thats|add+|knock~|deduct|@
extra|another|additional|labor|part+|materials|rental+|hire|permit|callout|adder
call it
looking at
labor|total *creases|rises|goes up|down? by
come+|came to
work+ out
run+ about|around
itll|thatll|will|gonna|would|should be
going to be`,
};

export const AFTER_A_PRICE = {
  [PLAIN]: `
cash|deposit|fee|surcharge|upcharge|credit|discount|markup
plus|+|inc|incl|including|ex|excl|excluding|before|with the? tax|vat|gst|hst|labor|parts|material+
flat|hourly rate|price
over|above|under|to the? contract|allowance|budget|bid|quote|estimate
in? !PLURAL|PAUSE?2 out|back? charge+|fee+
for|in parts|material+|labor
up front
out the door`,
  [LIKELY]: `
rate|even|flat|installed|fitted|delivered|labor
all in|up
a pop
supply|supplied and fit*|install`,
  [POSSIBLE]: `
each|apiece|ea|total|extra|more|parts|materials|ish|left
a piece
or so
on top
for the|it|that|this|both|everything|all`,
};

/** What may stand between a cue and its price, such as the name in "told Dana 400". */
export const LINKS = `
her|him|them|em|it+|you|the|a|an|of|at|is|was|be|will|would|to|on|for|HEDGE
just|only|another|extra|additional|us|me|thats|itd|by|up
not|exceed|goes|increase~|:|=|~|customer|owner|client
told|quoted|charge|mr+|ms !STOP`;

export const MEASURED =
  'pressure|temp|temperature|voltage|reading|humidity|moisture|static|height|width|opening|water|span|pitch';

/** After these a bare number is a place, a size or a reading. */
export const NEVER_BEFORE_A_PRICE = `
in|into|to|from|at|the|a|an|on|by|over|under|than|of|since|till|until|not|was
read~|measure~|show~|hit+|hitting|pulling|drawing`;
