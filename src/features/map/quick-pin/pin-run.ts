import { Mutex } from 'async-mutex';

import { quickPin, undoQuickPin, type QuickPinInput } from '@/data/commands/welds/quick-pin';
import { getProject } from '@/data/queries/projects/projects';
import { getWeldToCarryFrom, suggestWeldId } from '@/data/queries/welds/welds';
import type { Store } from '@/data/store';
import type { Drawing, Id, WeldFacts } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
import { carriedFacts } from '@/domain/welds/weld-facts';
import { factsAsInput } from '@/domain/welds/weld-facts-input';
import { nextWeldId } from '@/domain/welds/weld-ids';
import type { Point } from '@/lib/plane';

/** What the next tap will make. */
export interface NextWeld {
  /** Only a prediction unless the user chose it: the transaction assigns the final ID. */
  code: string;
  isCodeChosen: boolean;
  facts: WeldFacts;
  /** Whether welders, heat numbers and the date go on to the weld after it. */
  withPersonal: boolean;
}

export interface Tapped extends NextWeld {
  id: Id;
  place: Point;
}

export interface RunState {
  next: NextWeld | null;
  /** This run's pins, oldest first, saved or about to be. */
  pins: readonly Tapped[];
  /** Pins that were undone, and perhaps not yet deleted. */
  undoneIds: readonly Id[];
}

export interface RunServices {
  store: Store;
  /** Returns null where a free limit stopped the work and the user bought nothing. */
  withPaywall<Result>(work: () => Promise<Result>): Promise<{ result: Result } | null>;
  showFailure(error: unknown): Promise<void>;
}

/** The save starts only once the pin has had the time to be drawn. */
const DRAWING_MS = 50;

/** All runs share one queue, so that the IDs on a drawing follow those on the drawing before. */
const saves = new Mutex();

const inputOf = ({ id, place, facts, code, isCodeChosen }: Tapped): QuickPinInput => ({
  id,
  pin: place,
  facts: factsAsInput(facts),
  code: isCodeChosen ? code : null,
});

/** A series of Quick pin taps. Each shows at once and is saved in order, however fast they come. */
export class PinRun {
  state: RunState = { next: null, pins: [], undoneIds: [] };
  private readonly savedIds = new Set<Id>();
  private ownFields: OwnFields = {};
  private begun: Promise<void> = Promise.resolve();
  /** Taps that will share the next transaction. */
  private waiting?: Tapped[];

  constructor(
    private readonly services: RunServices,
    private readonly drawing: Pick<Drawing, 'id' | 'projectId'>,
    private readonly onChange: (state: RunState) => void,
  ) {}

  begin(): void {
    const { id, projectId } = this.drawing;
    const withPersonal = this.state.next?.withPersonal ?? false;
    const read = async (): Promise<void> => {
      const { code, last, project } = await this.services.store.read(async (db) => ({
        code: await suggestWeldId(db, projectId, id),
        last: await getWeldToCarryFrom(db, projectId),
        project: await getProject(db, projectId),
      }));
      this.ownFields = project?.ownFields ?? {};
      const facts = carriedFacts(last, this.ownFields, withPersonal);
      this.set({ next: { code, isCodeChosen: false, facts, withPersonal } });
    };
    this.begun = this.whenSaved().then(read).catch(this.services.showFailure);
  }

  /** Ends the run and its Undo, since the welds can now be opened and given entries. */
  end(): void {
    this.begun = this.whenSaved().then(() => this.set({ pins: [], undoneIds: [] }));
  }

  /** Resolves once every tap so far is saved or refused. */
  whenSaved(): Promise<void> {
    return this.begun.then(() => saves.waitForUnlock());
  }

  setNext(next: NextWeld): void {
    this.set({ next });
  }

  pin(place: Point): void {
    void this.begun.then(() => {
      const { next, pins } = this.state;
      if (!next) return;
      const tapped = { ...next, id: this.services.store.newId(), place };
      const facts = carriedFacts(next.facts, this.ownFields, next.withPersonal);
      const code = nextWeldId(next.code, []);
      this.set({ pins: [...pins, tapped], next: { ...next, code, isCodeChosen: false, facts } });
      this.saveSoon(tapped);
    });
  }

  undo(): void {
    const last = this.state.pins.at(-1);
    if (!last) return;
    // Starts a new batch, since a later tap may reuse this pin's ID and must wait for its deletion.
    this.waiting = undefined;
    this.backTo(last.id);
    this.set({ undoneIds: [...this.state.undoneIds, last.id] });
    this.enqueue(async () => {
      try {
        if (this.savedIds.has(last.id)) await undoQuickPin(this.services.store, last.id);
      } catch (error) {
        this.set({ undoneIds: this.state.undoneIds.filter((id) => id !== last.id) });
        throw error;
      }
    });
  }

  private saveSoon(tapped: Tapped): void {
    if (this.waiting) return void this.waiting.push(tapped);
    const batch = (this.waiting = [tapped]);
    const drawn = new Promise((resolve) => setTimeout(resolve, DRAWING_MS));
    this.enqueue(async () => {
      await drawn;
      if (this.waiting === batch) this.waiting = undefined;
      // If one of them is refused, those before it must still be saved.
      if (batch.length > 1) await this.save(batch).catch(() => undefined);
      for (const each of batch) await this.saveOrTakeBack(each);
    });
  }

  /** A refused tap also removes those queued after it, so that the user is told once. */
  private async saveOrTakeBack(tapped: Tapped): Promise<void> {
    try {
      await this.services.withPaywall(() => this.save([tapped]));
    } finally {
      if (!this.savedIds.has(tapped.id)) this.backTo(tapped.id);
    }
  }

  private async save(taps: Tapped[]): Promise<void> {
    const due = taps.filter((tap) => this.state.pins.includes(tap) && !this.savedIds.has(tap.id));
    if (due.length === 0) return;
    const nextCode = await quickPin(this.services.store, this.drawing, ...due.map(inputOf));
    for (const { id } of due) this.savedIds.add(id);
    const { next, pins } = this.state;
    const isForecastWrong = pins.at(-1) === due.at(-1) && next?.code !== nextCode;
    if (next && isForecastWrong && !next.isCodeChosen) this.setNext({ ...next, code: nextCode });
  }

  /** Restores the state from just before that pin. */
  private backTo(id: Id): void {
    const { pins } = this.state;
    const index = pins.findIndex((pin) => pin.id === id);
    if (index >= 0) this.set({ pins: pins.slice(0, index), next: pins[index] });
  }

  private enqueue(work: () => Promise<void>): void {
    void saves.runExclusive(() => work().catch(this.services.showFailure));
  }

  private set(change: Partial<RunState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this.state);
  }
}
