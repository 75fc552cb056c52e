import type { GuideReference, GuideSummary, Progress } from '../../types/api';
import type { MemberGuides, PendingChange } from '../../types/pendingChange';
import { appendChange, applyChanges } from '../../utils/pendingChanges';
import { computeUpdatedAt } from '../../utils/progress';
import type { AppRuntime } from '../runtime';

/** Persists `change` on the device, then starts a sync. Does nothing for a visitor. */
export function recordChange({ stores, tasks }: AppRuntime, change: PendingChange): void {
  const { member } = stores.session.getState();
  if (member !== null) {
    stores.pendingChanges.setState(({ changes }) => ({
      memberId: member.id,
      changes: appendChange(changes, change),
    }));
    void tasks.syncAccount();
  }
}

export function getMemberGuides({ stores }: AppRuntime): MemberGuides {
  return applyChanges(stores.memberGuides.getState(), stores.pendingChanges.getState().changes);
}

export function saveProgress(
  runtime: AppRuntime,
  guide: GuideSummary,
  currentStep: number,
  state: Progress['state'],
): void {
  const replacedRecords = [
    ...runtime.stores.memberGuides.getState().progressRecords,
    ...getMemberGuides(runtime).progressRecords,
  ].filter((record) => record.guideId === guide.id);
  // Another device is following a newer version than the one cached here.
  if (replacedRecords.some((record) => record.guideVersion > guide.version)) {
    return;
  }
  const record: Progress = {
    guideId: guide.id,
    guideTitle: guide.title,
    guideVersion: guide.version,
    currentStep,
    state,
    updatedAt: computeUpdatedAt(replacedRecords),
  };
  recordChange(runtime, { kind: 'progress', guideId: guide.id, record });
  if (state === 'finished') {
    runtime.stores.memberGuides.setState({ hasFinishedGuide: true });
  }
}

export function removeProgress(runtime: AppRuntime, guideId: string): void {
  recordChange(runtime, { kind: 'progress', guideId, record: null });
}

export function saveGuide(runtime: AppRuntime, guide: GuideReference): void {
  const record = { guideId: guide.id, guideTitle: guide.title, savedAt: new Date().toISOString() };
  recordChange(runtime, { kind: 'saved', guideId: guide.id, record });
}

export function unsaveGuide(runtime: AppRuntime, guideId: string): void {
  recordChange(runtime, { kind: 'saved', guideId, record: null });
}
