import type { TFunction } from 'i18next';

import { getSubscriptionPhase, type Subscription } from './subscription';

export type LostAccessAction = 'renew' | 'claimSlot' | 'enterCode' | 'openPremium';

export interface LostAccess {
  title: string;
  message: string;
  /** Null in a build without Premium. */
  action: LostAccessAction | null;
}

const TEXT_AND_ACTION_BY_PHASE = {
  none: { textKey: 'premium.lostAccess.none', action: 'openPremium' },
  pending: { textKey: 'premium.hero.pending', action: 'openPremium' },
  // A renewal reaches the subscription's listeners before it reaches the connection.
  active: { textKey: 'premium.hero.active', action: 'openPremium' },
  expired: { textKey: 'premium.lostAccess.expired', action: 'renew' },
  revoked: { textKey: 'premium.lostAccess.revoked', action: 'openPremium' },
  refused: { textKey: 'premium.lostAccess.refused', action: 'enterCode' },
  replaced: { textKey: 'premium.lostAccess.replaced', action: 'claimSlot' },
} as const;

/** Says why `subscription` does not cover this phone, in the same words wherever it is shown. */
export function describeLostAccess(subscription: Subscription | null, t: TFunction): LostAccess {
  const { textKey, action } =
    TEXT_AND_ACTION_BY_PHASE[subscription ? getSubscriptionPhase(subscription) : 'none'];
  return {
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`),
    action: subscription && action,
  };
}
