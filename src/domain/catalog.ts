import { addDays, dayNumber, type Day } from './calendar';
import {
  DEFAULT_LIST,
  DEFAULT_SETTINGS,
  compareText,
  kindOf,
  type Kind,
  type List,
  type PlannerRecord,
  type Purged,
  type RecordOf,
  type Settings,
  type Task,
} from './records';
import { groupIntoSeries, type Series } from './series';

/** A stored session, deleted or not. It holds its series' place on its original day. */
export type SlotHolder = (Task | Purged) & { ruleId: string; originalDate: Day };

export const holdsSlot = (record: PlannerRecord): record is SlotHolder =>
  'ruleId' in record && record.ruleId !== null && record.originalDate !== null;

/** Two days back covers "cleared today" in any zone, and a flight west. */
export const horizonFor = (today: Day): Day => addDays(today, -2);

/** Whether the Week list could show this task on a day after `horizon`. */
export const isCurrent = (task: Task, horizon: Day): boolean =>
  task.deletedAt === null && (task.status === 'open' || task.date >= horizon || (task.clearedAt ?? '') >= horizon);

/** What projecting sessions needs to know of records that are not loaded, in day numbers. */
export interface HistoryOutline {
  /** The original days of stored sessions, by series. */
  sessions: Record<string, number[]>;
  /** The first days of displayed weeks. */
  weeks: number[];
}

const newestFirst = (a: SlotHolder, b: SlotHolder): number =>
  compareText(b.updatedAt, a.updatedAt) || compareText(a.id, b.id);

/** All records in memory, indexed so that no everyday question walks the history. */
export class Catalog {
  /** Records that are not deleted, by kind and id. */
  readonly live: { [K in Kind]: Map<string, RecordOf<K>> } = {
    list: new Map(),
    task: new Map(),
    rule: new Map(),
    habit: new Map(),
    goal: new Map(),
    settings: new Map(),
    week: new Map(),
    purchase: new Map(),
  };
  readonly deletedRuleIds = new Set<string>();
  /** Stands in for the history until that has loaded. */
  outlines: HistoryOutline[] = [];

  private readonly slots = new Map<string, Map<number, SlotHolder[]>>();
  private current: { horizon: Day; tasks: Map<string, Task> } | null = null;
  private groupedSeries: Map<string, Series> | null = null;

  put(record: PlannerRecord, previous?: PlannerRecord): void {
    const kind = kindOf(record);
    const table: Map<string, PlannerRecord> = this.live[kind];
    if (record.deletedAt === null) table.set(record.id, record);
    else table.delete(record.id);

    if (kind === 'task') this.indexTask(record, previous);
    if (kind === 'rule') {
      this.groupedSeries = null;
      if (record.deletedAt === null) this.deletedRuleIds.delete(record.id);
      else this.deletedRuleIds.add(record.id);
    }
  }

  get settings(): Settings {
    return this.live.settings.get(DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
  }

  get series(): ReadonlyMap<string, Series> {
    return (this.groupedSeries ??= groupIntoSeries(this.live.rule.values()));
  }

  /** A task of a deleted or unknown list reads as being in the default one. */
  listFor(listId: string): List {
    return this.live.list.get(listId) ?? this.live.list.get(DEFAULT_LIST.id) ?? DEFAULT_LIST;
  }

  currentTasks(today: Day): Iterable<Task> {
    const horizon = horizonFor(today);
    if (this.current?.horizon !== horizon) {
      const tasks = new Map<string, Task>();
      for (const task of this.live.task.values()) if (isCurrent(task, horizon)) tasks.set(task.id, task);
      this.current = { horizon, tasks };
    }
    return this.current.tasks.values();
  }

  holderOf(seriesId: string, day: number): SlotHolder | undefined {
    return this.slots.get(seriesId)?.get(day)?.[0];
  }

  /** The original days of a series' stored sessions, deleted ones too. A day may come more than once. */
  takenDays(seriesId: string): number[] {
    const loaded = [...(this.slots.get(seriesId)?.keys() ?? [])];
    return loaded.concat(
      ...this.outlines.map(({ sessions }) => (Object.hasOwn(sessions, seriesId) && sessions[seriesId]) || []),
    );
  }

  /** The first day of each week ever displayed. */
  displayedWeeks(): number[] {
    const loaded = Array.from(this.live.week.values(), ({ startDate }) => dayNumber(startDate));
    return loaded.concat(...this.outlines.map(({ weeks }) => weeks));
  }

  /** Goes by original day, which leaves little for a sort by date to do. */
  forEachStoredSession(seriesId: string, visit: (task: Task, originalDay: number) => void): void {
    const days = this.slots.get(seriesId);
    new Int32Array([...(days?.keys() ?? [])]).sort().forEach((day) => {
      const holder = days?.get(day)?.[0];
      if (holder?.kind === 'task' && holder.deletedAt === null) visit(holder, day);
    });
  }

  private indexTask(record: PlannerRecord, previous?: PlannerRecord): void {
    if (record.kind === 'task' && this.current && isCurrent(record, this.current.horizon)) {
      this.current.tasks.set(record.id, record);
    } else {
      this.current?.tasks.delete(record.id);
    }
    if (previous && holdsSlot(previous)) this.editSlot(previous, (all) => all.filter(({ id }) => id !== previous.id));
    // An import can bring a second record for one session. The newest stands for it.
    if (holdsSlot(record)) this.editSlot(record, (all) => all.concat(record).sort(newestFirst));
  }

  private editSlot({ ruleId, originalDate }: SlotHolder, edit: (holders: SlotHolder[]) => SlotHolder[]): void {
    const days = this.slots.get(ruleId) ?? new Map<number, SlotHolder[]>();
    const day = dayNumber(originalDate);
    const holders = edit(days.get(day) ?? []);
    if (holders.length > 0) days.set(day, holders);
    else days.delete(day);
    this.slots.set(ruleId, days);
  }
}
