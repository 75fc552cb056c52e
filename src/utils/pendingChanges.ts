import type { Settings } from '../types/api';
import type { MemberGuides, PendingChange } from '../types/pendingChange';

function getChangeKey(change: PendingChange): string {
  return change.kind === 'settings' ? change.kind : `${change.kind}:${change.guideId}`;
}

/** Appends `change`, replacing any earlier change of the same kind and guide. */
export function appendChange(changes: PendingChange[], change: PendingChange): PendingChange[] {
  return [...changes.filter((other) => getChangeKey(other) !== getChangeKey(change)), change];
}

export function getPendingSettings(changes: PendingChange[]): Partial<Settings> {
  return changes.find((change) => change.kind === 'settings')?.settings ?? {};
}

function replaceRecord<GuideRecord extends { guideId: string }>(
  records: GuideRecord[],
  change: { guideId: string; record: GuideRecord | null },
): GuideRecord[] {
  const otherRecords = records.filter((record) => record.guideId !== change.guideId);
  return change.record ? [change.record, ...otherRecords] : otherRecords;
}

export function applyChanges(memberGuides: MemberGuides, changes: PendingChange[]): MemberGuides {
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
