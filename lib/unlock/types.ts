export type BuyOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreOutcome = 'found' | 'none' | 'unreachable';

export interface Billing {
  /** True when no money moves. */
  isTest: boolean;
  /** The store's own price text, or null when the store gives none. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Called once at launch. Reports a purchase made earlier, and any approved while the app runs. */
  watch(onOwned: () => Promise<void>): Promise<void>;
}

/** The free-start count, kept apart from the app's other data. Both calls may reject. */
export interface SecureCount {
  read(): Promise<number | null>;
  write(count: number): Promise<void>;
}
