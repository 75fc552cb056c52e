import type { AccountSettings, Guide, Progress } from '../types/api';
import type { MemberGuides, PendingChange, ProgressChange } from '../types/pendingChange';
import { findOpenStep, type OpenStep } from './openSteps';
import { computeUpdatedAt, findGuideRecord, isResumable } from './progress';

function getChangeKey(change: PendingChange): string {
  const subject = change.kind === 'settings' ? Object.keys(change.settings)[0] : change.guideId;
  return `${change.kind}:${subject}`;
}

/** Appends `change`, replacing any earlier change to the same record or setting. */
export function appendChange(changes: PendingChange[], change: PendingChange): PendingChange[] {
  return [...changes.filter((other) => getChangeKey(other) !== getChangeKey(change)), change];
}

export function buildSettingsChanges(settings: Partial<AccountSettings>): PendingChange[] {
  return Object.entries(settings).map(([name, value]) => ({
    kind: 'settings',
    changedAt: Date.now(),
    settings: { [name]: value },
  }));
}

export function applySettingsChanges(
  settings: AccountSettings,
  changes: PendingChange[],
): AccountSettings {
  return changes
    .filter((change) => change.kind === 'settings')
    .reduce((result, change) => ({ ...result, ...change.settings }), settings);
}

function replaceRecord<GuideRecord extends { guideId: string }>(
  records: GuideRecord[],
  change: { guideId: string; record: GuideRecord | null },
): GuideRecord[] {
  const otherRecords = records.filter((record) => record.guideId !== change.guideId);
  return change.record ? [change.record, ...otherRecords] : otherRecords;
}

export function applyGuideChanges(
  memberGuides: MemberGuides,
  changes: PendingChange[],
): MemberGuides {
  let { progressRecords, savedGuides } = memberGuides;
  for (const change of changes) {
    if (change.kind === 'progress') {
      progressRecords = replaceRecord(progressRecords, change);
    } else if (change.kind === 'saved') {
      savedGuides = replaceRecord(savedGuides, change);
    }
  }
  return { progressRecords, savedGuides };
}

interface LocalProgress {
  /** The server's records, without `pendingChanges` applied. */
  progressRecords: Progress[];
  pendingChanges: PendingChange[];
  openSteps: OpenStep[];
}

function findProgressChange(changes: PendingChange[], guideId: string): ProgressChange | undefined {
  return findGuideRecord(
    changes.filter((change) => change.kind === 'progress'),
    guideId,
  );
}

/** Returns the unfinished progress in this version of `guide`, whether pending or on the server. */
export function findResumableProgress(
  guide: Guide,
  { progressRecords, pendingChanges }: LocalProgress,
): Progress | undefined {
  const pendingRecord = findProgressChange(pendingChanges, guide.id)?.record;
  if (pendingRecord === null) {
    return undefined;
  }
  const progress =
    pendingRecord?.guideVersion === guide.version
      ? pendingRecord
      : findGuideRecord(progressRecords, guide.id);
  return isResumable(guide, progress) ? progress : undefined;
}

export function buildProgressChange(
  guide: Guide,
  position: Pick<Progress, 'currentStep' | 'state'>,
  { progressRecords, pendingChanges, openSteps }: LocalProgress,
): ProgressChange {
  const serverRecord = findGuideRecord(progressRecords, guide.id);
  const replacedChange = findProgressChange(pendingChanges, guide.id);
  const openStep = findOpenStep(openSteps, guide);
  const record = {
    ...position,
    guideId: guide.id,
    guideTitle: guide.title,
    organisationName: guide.organisation.name,
    guideVersion: guide.version,
    updatedAt: computeUpdatedAt([serverRecord, replacedChange?.record]),
  };
  return {
    kind: 'progress',
    changedAt: Date.now(),
    guideId: guide.id,
    record,
    baseUpdatedAt: openStep ? openStep.baseUpdatedAt : serverRecord?.updatedAt,
    // A deletion followed by new progress is a restart.
    restartedAt:
      replacedChange?.record === null ? replacedChange.changedAt : replacedChange?.restartedAt,
  };
}
