import type { Entitlement, Plan } from '@/domain/entitlement';

export interface Offer {
  plan: Plan;
  /** Formatted for the user's locale. */
  price: string;
}

export type PurchaseResult = { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'failed' };

/** A store that sells Pro. Every call rejects when the store can't be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
