import type {
  Entitlement,
  Holding,
  Offer,
  Placement,
  Plan,
  Simulation,
} from '@/domain/subscription/entitlement';

export type PurchaseOutcome =
  'purchased' | 'restored' | 'pending' | 'suspended' | 'cancelled' | 'refused' | 'unavailable';

export type RestoreOutcome = 'restored' | 'nothing-to-restore' | 'cancelled' | 'unavailable';

export interface Status {
  active: boolean;
  plan: Plan | null;
}

export type EntitlementEvent =
  | { type: 'status'; status: Status }
  | { type: 'purchase'; outcome: PurchaseOutcome }
  | { type: 'restore'; outcome: RestoreOutcome };

/** What a store requires the Paywall to say. */
export interface Terms {
  renewal: string;
  url: string | null;
}

export interface Simulator {
  /** Shown wherever a price or a subscription is. */
  notice: string;
  read(): Promise<Simulation>;
  change(changes: Partial<Simulation>): Promise<void>;
  /** Ends the subscription at once, whether or not the simulated store can be reached. */
  end(): Promise<void>;
}

/** The adapter for one store. Each call rejects when the store cannot be reached. */
export interface Billing {
  terms: Terms;
  /** Only the local service has one. */
  simulator?: Simulator;
  offers(): Promise<Offer[]>;
  holding(): Promise<Holding>;
  buy(plan: Plan): Promise<Exclude<PurchaseOutcome, 'restored'> | 'already-owned'>;
  /** Asks the store for the account's purchases afresh. False if the user backs out of signing in. */
  sync(): Promise<boolean>;
  /** Opens the store's own page for changing or cancelling. */
  manage?(plan: Plan): Promise<void>;
  /** For renewals, approvals and anything else that arrives unasked, with the holding if known. */
  watch(onChange: (holding?: Holding) => Promise<void>): void;
}

/** The Entitlement row, which is all that is kept about a subscription. */
export interface EntitlementRow {
  read(): Promise<Entitlement>;
  save(entitlement: Entitlement): Promise<void>;
  readSimulation(): Promise<Simulation | null>;
  saveSimulation(simulation: Simulation): Promise<void>;
}

export interface EntitlementService extends Pick<Billing, 'terms' | 'simulator' | 'manage'> {
  /** Opens the Paywall. Resolves when the user comes back, with whether they are subscribed. */
  register(placement: Placement): Promise<boolean>;
  /** From the Entitlement row, so it never waits for the store. */
  getStatus(): Promise<Status>;
  /** Null when the store is unavailable. */
  getOffers(): Promise<Offer[] | null>;
  /** Asks the store. Never rejects, and a failure changes nothing. */
  check(): Promise<void>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  subscribe(listener: (event: EntitlementEvent) => void): () => void;
}
