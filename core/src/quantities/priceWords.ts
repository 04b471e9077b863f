import { phraseTable } from './phrases';
import { wordSet } from './wordSet';

/**
 * `plain` can only be money. `likely` is how people name a price aloud.
 * `possible` is a price unless the draft shows it to be something else.
 * `unexplained` is the same for a large number with nothing around it to go by.
 */ export type Certainty = 'plain' | 'likely' | 'possible' | 'unexplained';

export const BEFORE_A_PRICE = phraseTable({
  plain: `price~|cost~|charge~|fee+,
    upcharge|surcharge|chargeback|backcharge|deposit|bill~|invoiced|credit|credited|discount|refund,
    pay~|paid|payment|owe+|budget|allowance|subtotal|sum|amount|markup|deductible,
    hourly|labor|labour|day|daily|flat|overtime|standard|agreed|emergency|my|our|usual|weekend rate`,
  likely: `told|tell|quote~|ballpark|ballparked|agreed|offered|shook|settled,
    run+ her|him|them|you, do|did it|that|them|both|this|those for, the lot for, a flat, an even,
    good|fine|ok|okay|happy|cool with|w, gave her|him|them, hour+|hr+|h at|@`,
  possible: `said|say+|bid|estimate|estimated|total~|totalling|figure|figured|thinking|reckon|rate,
    extra|another|additional|labor|labour|part+|materials|rental+|hire|permit|callout|adder,
    call it, looking at, labor|labour|total|it goes up|down by, labor|labour|total increases|decreases|rises by,
 come+|came to, work+ out, run+ about|around,
    itll|thatll|will|gonna|would|should be, going to be, thats|add+|knock~|deduct|@`,
});

export const AFTER_A_PRICE = phraseTable({
  plain: `plus|+|inc|incl|including|ex|excl|excluding|before|with the? tax|vat|gst|hst|parts|material+,
    flat rate|fee|price|charge, hourly rate, over|above|under|to the? contract|allowance|budget|bid|quote|estimate,
 cash|deposit|fee|surcharge|upcharge|credit|discount|markup,
    back|trip|service|callout|diagnostic|disposal|dump|delivery|permit|rush charge|fee,
    call out charge|fee, for|in parts|material+|labor|labour, up front, out the door`,
  likely:
    'rate|even|flat|installed|fitted|delivered|labor|labour, all in|up, a pop, supplied and fitted, supply and fit|install',
  possible:
    'each|apiece|ea|total|extra|more|parts|materials|ish|left, a piece, or so, on top, for the|it|that|this|both|everything|all',
});

/** Words that may stand between a cue and its price. */
export const LINKS = wordSet(`
  her him them em it you the a an of at is was be will would to on for about around roughly like
  approximately approx maybe probably just only another extra additional us me its thats itd by up
  not exceed goes increase~ : = ~ customer owner client`);

/** After these a bare number is a place, a size or a reading. */
export const NEVER_BEFORE_A_PRICE = wordSet(`
  in into to from at the a an on by over under than of since not read~ measured measures showing shows
  hit+ hitting pulling drawing was`);
