// Trade phrases that only share the words of a topic.
const HARMLESS = `
liable to fail|leak|crack|break|fall|collapse|rot|freeze|flood|burst|trip
is|are bound to|up
claims adjuster|that
tenant|resident|neighbor claims
having|local jurisdiction
as is typical|common|usual|required
for free flow|movement|drainage|air|standing
battery+|capacitor|system|unit has|have|had|hold+|with no charge`;

/** What a draft may say only if the note raised it, by topic. */
export const FORMAL_WORDING = {
  liability: `
liable|disclaim+|liability+|negligence|indemnify+|indemnified|indemnity|indemnification|claims
hold~|held *?4 harmless|responsible
not|never|cannot|wont|solely|fully|financially be? held? responsible|accountable
no|all|any|full|sole responsibility
accept+|assume+|bear+|take+ *?2 responsibility|risk+
for|any|all|no|of damages
damages for|arising|caused|resulting
responsible for *?4 damage+|loss+|injury|costs|fees|fines|defects|failure+|consequences
own|sole|owners|customers|clients|homeowners|tenants risk
release~|absolve+|discharge+ the|our? contractor|company|us|installer
release~ *?3 from any|all|responsibility
any|all|future|no claim
claim against
sole|exclusive|only remedy
full and final
consequential|incidental|liquidated damage+|loss+
not|no be? at fault`,
  warranty: `
warranty+|warranted|guarantee~|merchantability
warrants that|the|this|all
accept~|sold|provided|delivered *?3 "? as is`,
  waiver: `
waive~|waiver|forfeit~|relinquish+
give~ up *?2 right+
right+ to cancel|dispute|sue|contest|rescind|claim|object|withhold
reserve+ the|its|our right
my|our|its|their|your|any|all|consumer rights
cooling off period|rights
not to? dispute|contest|sue
without|no recourse`,
  lien: `
lien+
security interest
remain+ the|our? *s? property
title to|passes
retention of title`,
  dispute: `
arbitration|mediation|litigation|lawsuit+|sue|adjudication|lawyer+|jurisdiction
attorney+|solicitors|disputes
force majeure
any|all dispute
governed by
law+|court+|breach of
by|under|applicable|state|governing law
in court
under the *?4 act
court costs|action
legal action|fees|costs|proceedings|remedies|rights|expenses|and|or
collection|recovery costs|fees|agency
costs|debt of? collection|recovery|enforcement
i|we|customer|owner|client|in|of default+`,
  contract: `
legally|statutory|statute|undersigned|herein|hereto|hereunder|successors|contractually
irrevocable|irrevocably|enforceable|notwithstanding
pursuant to
be|am|is|are bound
null and void
approval|order|agreement|signature is|becomes binding|final
binding agreement|contract|amendment|commitment|change|addendum|upon
binding on both|all|you|me
final|mutually and? binding
terms and|& conditions
constitute+|amends|supersedes|modifies *?2 agreement+|contract|acceptance|amendment
other|standard|contract terms
terms of *?2 contract|agreement
entire agreement
deemed *?2 accept*|approved
full force
without prejudice
of the essence
subject to *?3 terms`,
  payment: `
penalty+|nonrefundable|payable|nonpayment|retainage|withheld|obligated|setoff
late fee+|charge+|payment+
finance|cancellation|restocking charge+|fee+
non|not refundable|cancel*able|returnable|payment
no refund+
accrue+|bear+|incur+|to interest
interest will|at|on|accrues|charges|may|is|applies
payment|balance|invoice+ *?3 due|settled|paid
pay|paid|payment *?3 within
pay|payment *?2 in|on full|receipt
payment claim
% *? interest
due on|upon receipt|completion|signing
net 10|15|30|45|60
unpaid|overdue balance+|invoice+|amounts|accounts
cannot|not be cancel*|revoked|withdrawn|refunded`,
  overtime: 'time and a|one half, double time',
  free: `
gratis
fee+|charge+|cost|labor *?5 waived
waive~ *?3 fee+|charge+|cost
no|without|zero any? extra|additional|added|further? charge+|cost+|fee+
free of any? charge|cost
for free
at our|my own? cost|expense
not|wont be? billed|invoiced
not|wont be charged
not|wont charge|bill you|for
cost+ you? nothing
no change|increase in|to the? contract? price|cost`,
  '': HARMLESS,
};

/** How a tradesperson raises each topic aloud. A draft may then put it formally. */
export const SPOKEN_WORDING = {
  liability: `
responsible|responsibility|claim
blame me|us
not|isnt|aint my|our fault|problem
not|isnt|aint on me|us
thats|its|is on him|her|them
his|her|their risk`,
  warranty: `
warrantee|warrant
no|cant|cannot|wont|not promis*
stand behind
as is`,
  payment: `
refund+|returns
cant *? return~
pay~|paid|payment *?3 when|on|before|by|upfront|front`,
  free: `
free|freebie|foc|nc|comped|courtesy|goodwill|waive~
n / c
no chg|extra
on me|us
on the house
my treat|dime
same price|money|cost
no price change|difference
under warranty
not|wont|dont|didnt|aint|never *?2 charge~|bill~|cost
eat~|ate|absorb~ it|that|this|the
throw~|threw|thrown *? in
$|£|€ 0`,
  '': `${HARMLESS}
free standing|up|flow
lead|maintenance|frost|dust|voc|hands|feel|came|broke free`,
};
