import * as v from 'valibot';

import { EPOCH, type Stamp } from './calendar';
import type { Catalog } from './catalog';
import { UNSTAMPED, idNamed, type Purchase } from './records';

const FREE_LISTS = 10;
const FREE_HABITS = 4;

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.picklist(['yearly', 'lifetime', 'none']),
  expiresAt: v.nullable(v.string()),
  checkedAt: v.string(),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Plan = Purchase['plan'];

export const NO_ENTITLEMENT: Entitlement = { isPro: false, plan: 'none', expiresAt: null, checkedAt: EPOCH };

/** The best of everything bought, on this device or another. */
export function entitlementFrom(bought: readonly Pick<Entitlement, 'plan' | 'expiresAt'>[], now: Stamp): Entitlement {
  if (bought.some(({ plan }) => plan === 'lifetime')) {
    return { isPro: true, plan: 'lifetime', expiresAt: null, checkedAt: now };
  }
  const expiresAt =
    bought
      .flatMap((item) => item.expiresAt ?? [])
      .sort()
      .at(-1) ?? null;
  const isPro = expiresAt !== null && expiresAt > now;
  return { isPro, plan: isPro ? 'yearly' : 'none', expiresAt, checkedAt: now };
}

/** Named by its terms, so that restoring a purchase adds no second record. */
export const purchaseOf = (plan: Plan, expiresAt: Stamp | null): Purchase => ({
  kind: 'purchase',
  id: idNamed(`purchase/${plan}/${expiresAt ?? ''}`),
  plan,
  expiresAt,
  ...UNSTAMPED,
});

export const mayAddList = (catalog: Catalog, isPro: boolean): boolean => isPro || catalog.live.list.size < FREE_LISTS;

export const mayAddHabit = (catalog: Catalog, isPro: boolean): boolean =>
  isPro || [...catalog.live.habit.values()].filter((habit) => !habit.archived).length < FREE_HABITS;
