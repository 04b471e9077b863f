import { phraseTable } from '../quantities/phrases';

/** Legal wording by topic. `harmless` holds trade phrases that share its words. */
export const LEGAL_WORDING = phraseTable({
  liability: `liable|liability|liabilities|negligence|indemnify|indemnifies|indemnified|indemnity|indemnification,
    hold|holds|held|holding *? *? *? *? harmless, not|never|cannot|wont be? held? responsible|accountable|answerable,
    no|all|any|full|sole responsibility, accept|accepts|assume|assumes|bear|bears|take|takes|disclaims *? *? responsibility,
    solely|fully responsible, responsible for any|all? *? damage|damages|loss|losses|injury|costs|consequences,
    own|sole|owners|customers|clients|homeowners|tenants risk,
    accept|accepts|assume|assumes|bear|bears *? *? risk|risks,
    release|releases|releasing|absolve|absolves|discharge|discharges the|our? contractor|company|us|installer,
    release|releases|released *? *? *? from any|all|claims|responsibility, any|all|future|no claim|claims,
    claim|claims against, consequential|incidental|liquidated damage|damages|loss|losses, not|no be? at fault`,
  warranty: `warranty|warranties|warrantied|warranted|guarantee|guarantees|guaranteed|merchantability,
    warrants that|the|this|all, accept|accepts|accepted|sold|provided|delivered *? *? *? "? as is`,
  waiver: `waive|waives|waived|waiver|waiving|forfeit|forfeits|forfeited|relinquish|relinquishes,
    give|gives|giving up *? *? right|rights, right|rights to cancel|dispute|sue|contest|rescind|claim|object|withhold,
    reserve|reserves the right, not to? dispute|contest|sue|challenge, without|no recourse`,
  lien: 'lien|liens, security interest, retention of title, remain|remains the|our? property, title to|passes',
  dispute: `arbitration|arbitrator|mediation|litigation|lawsuit|jurisdiction|attorney|attorneys|solicitors,
    any|all dispute|disputes, disputes, small claims, governed by, governing law, laws of, court costs|action,
    legal action|fees|costs|proceedings|remedies|rights|expenses|recourse, collection costs|fees|agency,
    costs of collection, to collections, breach of, force majeure`,
  contract: `legally, binding agreement|contract|amendment|commitment|change|addendum|upon,
    binding on both|all|you|me, final and binding, irrevocable|irrevocably|enforceable|hereinafter|notwithstanding,
    terms and|& conditions, constitutes|constitute *? *? agreement|contract|acceptance|amendment,
    amends|supersedes|modifies *? *? contract|agreement|agreements, other|standard|contract terms,
    terms of *? *? contract|agreement, entire agreement, pursuant to, deemed *? *? accepted|approved|acceptance,
    full force, without prejudice, statutory rights`,
  payment: `late fee|fees|charge|charges|payment|payments, finance|cancellation|restocking charge|charges|fee|fees,
    penalty|penalties|nonrefundable|noncancellable, non|not refundable|cancellable|cancelable|returnable, no refund|refunds,
    accrue|accrues|bear|bears|incur|incurs|attract|attracts|to|statutory interest, interest will|at|on|accrues|charges|may|is|applies,
    payment|balance|invoice|invoices *? *? *? due, due on|upon receipt|completion|signing, payable, net 10|15|30|45|60,
    unpaid|overdue balance|balances|invoice|invoices|amounts|accounts, non payment, nonpayment,
    cannot|not be cancelled|canceled|revoked|withdrawn|refunded`,
  harmless: `liable to, authority having jurisdiction, local jurisdiction, as is typical|common|usual|standard|required`,
});

/** How a tradesperson raises each topic aloud. A draft may then put it formally. */
export const SPOKEN_TERMS = phraseTable({
  liability: `responsible|responsibility|blame, not|isnt|aint my|our fault|problem, not|isnt|aint on me|us,
    thats|its|is on him|her|them, his|her|their|owners|customers own? risk`,
  warranty: `warrantee|warrant, no promise|promises, cant|cannot|wont|not promise|promising, stand behind, as is`,
  waiver: 'no charge, not charging, free of charge, on the house',
  payment: `refund|refunds|returns, cant *? return|returned, pay|pays|paid|paying|payment *? *? *? when|on|before|by|within|upfront|front|due`,
});
