import type { Cancel } from "@dfs/core/ports/clock";

export type Plan = "subscription" | "lifetime";

export interface Entitlement {
  isPro: boolean;
  source: Plan | "none";
  checkedAt: number;
}

/** What the app asks of a store. A call rejects if the store refuses or cannot be reached. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  onChange(listener: (entitlement: Entitlement) => void): Cancel;
}
