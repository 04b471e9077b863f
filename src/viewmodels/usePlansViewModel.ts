import { useNavigation } from '@react-navigation/native';
import {
  MONTHLY_DRAFTS,
  type Entitlement,
  type PaidTier,
  type StoreName,
} from '@sayslip/core';
import { useEffect, useState } from 'react';
import { usePlatform } from '../context/platform';
import type { TierOffer } from '../device';
import { refreshPlan } from '../store/account/plan';
import {
  buyTier,
  restorePurchases,
  type PurchaseOutcome,
} from '../store/account/purchases';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useTask } from './shared/useTask';
import { useWriteMyself } from './shared/useWriteMyself';

export type PlanReport = Exclude<PurchaseOutcome, 'cancelled'> | 'linkFailed';

interface PlansViewModel {
  entitlement: Entitlement | undefined;
  shop: 'open' | 'loading' | 'offline' | 'failed' | 'otherStore';
  /** The store that bills the user, if any does. */
  billedBy: StoreName | null;
  offers: TierOffer[];
  reload(): void;
  chosen: TierOffer | undefined;
  choose(tier: PaidTier): void;
  /** What buying the chosen tier would do. Null when it would change nothing. */
  move: 'subscribe' | 'upgrade' | 'downgrade' | 'keep' | null;
  busy: boolean;
  report: PlanReport | undefined;
  buy(): void;
  restore(): void;
  manage(): void;
  openTerms(): void;
  openPrivacy(): void;
  writeMyself: (() => void) | null;
}

function moveTo(
  wanted: PaidTier,
  { tier, nextTier }: Pick<Entitlement, 'tier' | 'nextTier'>,
): PlansViewModel['move'] {
  if (tier === 'free') return 'subscribe';
  if (wanted === nextTier) return null;
  if (wanted === tier) return 'keep';
  return MONTHLY_DRAFTS[wanted] > MONTHLY_DRAFTS[tier]
    ? 'upgrade'
    : 'downgrade';
}

export function usePlansViewModel(noteId: string | undefined): PlansViewModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {
    devices: { billing, links },
    config,
  } = usePlatform();
  const writeMyself = useWriteMyself();
  const online = useAppSelector(state => state.sync.online);
  const entitlement = useAppSelector(state => state.account.plan?.entitlement);
  const {
    tier = 'free',
    nextTier = 'free',
    store: billedBy = null,
  } = entitlement ?? {};
  const [offers, setOffers] = useState<TierOffer[] | null>(null);
  const [picked, setPicked] = useState<PaidTier>();
  const task = useTask<PlanReport | 'cancelled'>();

  const needsOffers = online && offers === null;
  useEffect(() => {
    if (!needsOffers) return;
    // Nothing is offered until the plan is fresh, or someone could be sold a second one.
    Promise.all([billing.listTiers(), dispatch(refreshPlan())]).then(
      ([listed]) => setOffers(listed),
      () => setOffers([]),
    );
  }, [billing, dispatch, needsOffers]);

  // A pending purchase arrives by itself, so it is the plan rising that leads back to the note.
  const [tierAtLastTry, setTierAtLastTry] = useState(tier);
  const risen =
    task.result !== undefined &&
    MONTHLY_DRAFTS[tier] > MONTHLY_DRAFTS[tierAtLastTry];
  useEffect(() => {
    if (risen && noteId && navigation.isFocused()) navigation.goBack();
  }, [navigation, noteId, risen]);

  function shopState(): PlansViewModel['shop'] {
    if (billedBy && billedBy !== billing.store) return 'otherStore';
    if (!online) return 'offline';
    if (!offers) return 'loading';
    return offers.length > 0 && entitlement ? 'open' : 'failed';
  }

  function transact(work: () => Promise<PurchaseOutcome>): void {
    setTierAtLastTry(tier);
    void task.run(work);
  }

  const follow = (opening: Promise<void>): Promise<void> =>
    opening.catch(() => task.setResult('linkFailed'));
  const shop = shopState();
  const onSale = shop === 'open' ? (offers ?? []) : [];
  const chosen =
    onSale.find(offer =>
      picked
        ? offer.tier === picked
        : MONTHLY_DRAFTS[offer.tier] > MONTHLY_DRAFTS[tier],
    ) ?? onSale.at(-1);
  const move = chosen ? moveTo(chosen.tier, { tier, nextTier }) : null;
  const report = task.result === 'cancelled' ? undefined : task.result;

  return {
    entitlement,
    shop,
    billedBy,
    chosen,
    offers: onSale,
    reload: () => setOffers(null),
    choose: setPicked,
    move,
    busy: task.busy,
    report: risen ? 'granted' : report,
    buy() {
      if (!chosen) return;
      setPicked(chosen.tier);
      // Google Play undoes a cancellation or a downgrade only on its own page.
      if (move === 'keep' && billing.store === 'google')
        void follow(billing.manage());
      else transact(() => dispatch(buyTier(chosen.tier)));
    },
    restore: () => transact(() => dispatch(restorePurchases())),
    manage: () => follow(billing.manage()),
    openTerms: () => follow(links.openUrl(config.termsUrl)),
    openPrivacy: () => follow(links.openUrl(config.privacyUrl)),
    writeMyself: noteId ? () => writeMyself(noteId) : null,
  };
}
