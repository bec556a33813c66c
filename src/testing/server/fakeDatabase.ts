import { addToTally, createTally, summarizeTally } from '../../domain/progress';
import { isOwnParcel } from '../../domain/status';
import type { Parcel, ParcelPage } from '../../types/parcel';
import type { Project } from '../../types/project';
import type { Member } from '../../types/session';
import type { QueueItem, SyncResult } from '../../types/sync';
import { FakeClockAdapter } from '../fakeDevice';
import { createParcel, createProject } from './createRecords';
import { applyItem, createOutcome, type Outcome, type ParcelRecord } from './syncRules';

export type FakeMember = Member & { formerWorkTeamIds?: string[] };

function isVisible({ parcel, isRemoved }: ParcelRecord, member: Member) {
  return !isRemoved && (member.role !== 'operator' || isOwnParcel(parcel, member));
}

function isWritable({ parcel, formerHolderIds }: ParcelRecord, member: FakeMember) {
  const holderIds = [parcel.assignee ?? parcel.assignedTeam, ...formerHolderIds];
  const ownIds = [member.uid, member.workTeamId, ...(member.formerWorkTeamIds ?? [])];
  return member.role === 'admin' || ownIds.some((id) => id && holderIds.includes(id));
}

function serializeParcel({ parcel }: ParcelRecord, member: Member): Parcel {
  const { note, ownerPhoneMasked, ...publicFields } = parcel;
  return member.role === 'collaborator' ? publicFields : parcel;
}

/** The projects and parcels of the stand-in server. */
export class FakeDatabase {
  readonly clock = new FakeClockAdapter();
  readonly projects = new Map<string, Project>();
  readonly records = new Map<string, ParcelRecord>();
  pageSize = 1000;
  private revision = 0;
  private readonly outcomesByItemId = new Map<string, Outcome>();

  /** The first project has the id "100". */
  addProject(overrides: Partial<Project> = {}) {
    const project = createProject({ id: String(100 + this.projects.size), ...overrides });
    this.projects.set(project.id, project);
    return project;
  }

  /** Ids count from "1". A `status` comes with the event that set it, made by member "99". */
  addParcel(overrides: Partial<Parcel> = {}) {
    const parcel = createParcel(this.records.size + 1, overrides);
    if (parcel.status !== 'received' && parcel.history.length === 0) {
      const event = { id: 'seed', from: 'received', to: parcel.status, by: '99' } as const;
      parcel.history = [{ ...event, at: parcel.updatedAt, applied: true, undone: false }];
    }
    this.revision += 1;
    const record = { parcel, isRemoved: false, formerHolderIds: [], noteAtMs: 0, messages: [] };
    this.records.set(parcel.id, { ...record, revision: this.revision });
    return parcel;
  }

  getRecord(parcelId: string) {
    const record = this.records.get(parcelId);
    if (!record) throw new Error(`Unknown parcelId=${parcelId}`);
    return record;
  }

  updateParcel(parcelId: string, changes: Partial<Parcel>) {
    const record = this.getRecord(parcelId);
    const holderId = record.parcel.assignee ?? record.parcel.assignedTeam;
    if (holderId) record.formerHolderIds.push(holderId);
    record.parcel = { ...record.parcel, ...changes, version: record.parcel.version + 1 };
    this.revision += 1;
    record.revision = this.revision;
  }

  removeParcel(parcelId: string) {
    this.getRecord(parcelId).isRemoved = true;
    this.updateParcel(parcelId, {});
  }

  listProjects(): Project[] {
    return [...this.projects.values()].map((project) => {
      const tally = createTally();
      let unassignedCount = 0;
      for (const { parcel, isRemoved } of this.listRecords(project.id)) {
        if (isRemoved) continue;
        addToTally(tally, parcel, 1);
        if (!parcel.assignee && !parcel.assignedTeam) unassignedCount += 1;
      }
      return { ...project, ...summarizeTally(tally), unassignedCount };
    });
  }

  getParcelPage(member: Member, projectId: string, since?: string): ParcelPage {
    const scope = `${member.role}-${member.workTeamId}`;
    const [sinceScope, sinceRevision] = since?.split(':') ?? [];
    const isFirstPage = sinceScope !== scope;
    const records = this.listRecords(projectId)
      .filter((record) =>
        isFirstPage ? isVisible(record, member) : record.revision > Number(sinceRevision),
      )
      .sort((first, second) => first.revision - second.revision);
    const page = records.slice(0, this.pageSize);
    const hasMore = page.length < records.length;
    const visibleRecords = page.filter((record) => isVisible(record, member));
    return {
      parcels: visibleRecords.map((record) => serializeParcel(record, member)),
      removedIds: page.filter((record) => !isVisible(record, member)).map(({ parcel }) => parcel.id),
      cursor: `${scope}:${hasMore ? page.at(-1)?.revision : this.revision}`,
      hasMore,
      reset: isFirstPage && since !== undefined,
      totalCount: isFirstPage ? records.length : null,
    };
  }

  applyItems(member: FakeMember, items: QueueItem[]): SyncResult[] {
    const outcomes = items.map((item) => ({ item, outcome: this.applyItemOnce(member, item) }));
    return outcomes.map(({ item, outcome }) => {
      const record = this.records.get(item.payload.parcelId);
      const hasParcel = record && isVisible(record, member) && outcome.reason !== 'malformedItem';
      return { id: item.id, ...outcome, parcel: hasParcel ? record.parcel : null };
    });
  }

  private listRecords(projectId: string) {
    return [...this.records.values()].filter(({ parcel }) => parcel.projectId === projectId);
  }

  private applyItemOnce(member: FakeMember, item: QueueItem): Outcome {
    const key = `${member.uid}:${item.id}`;
    const outcome = this.outcomesByItemId.get(key) ?? this.applyNewItem(member, item);
    this.outcomesByItemId.set(key, outcome);
    return outcome;
  }

  private applyNewItem(member: FakeMember, item: QueueItem): Outcome {
    const record = this.records.get(item.payload.parcelId);
    if (!record || !this.projects.has(record.parcel.projectId)) {
      return createOutcome('rejected', 'parcelNotFound');
    }
    if (!isWritable(record, member)) return createOutcome('rejected', 'notAssigned');
    const previousParcel = record.parcel;
    const outcome = applyItem(record, item, member, this.clock.now());
    if (record.parcel !== previousParcel) {
      record.isRemoved = false;
      this.updateParcel(record.parcel.id, {});
    }
    return outcome;
  }
}
