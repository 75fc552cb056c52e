import * as v from 'valibot';

import { isApiError, reportFailure } from '../services/apiError';
import { fetchMemberGuides, sendChange } from '../services/memberGuides.service';
import type { AccountSettings, Guide } from '../types/api';
import { progressSchema, savedGuideSchema } from '../types/apiSchemas';
import { type PendingChange, pendingChangeSchema } from '../types/pendingChange';
import type { GuideEntry } from '../utils/catalogueIndex';
import { findOpenStep, type GuideVersion, type OpenStep, removeOpenStep } from '../utils/openSteps';
import {
  appendChange,
  applyGuideChanges,
  applySettingsChanges,
  buildProgressChange,
  buildSettingsChanges,
  findResumableProgress,
} from '../utils/pendingChanges';
import { findGuideRecord } from '../utils/progress';
import { createRetryingTask, type RetryingTask } from '../utils/retryingTask';
import { migrateMemberGuidesToVersion2 } from './migrations';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';
import type { SessionState } from './session.store';
import type { UsageEventsState } from './usageEvents.store';

const schema = v.object({
  /** The only member to whose account `pendingChanges` may be sent. */
  memberId: v.nullable(v.string()),
  /** The records as the server last reported them, without `pendingChanges` applied. */
  progressRecords: v.array(progressSchema),
  savedGuides: v.array(savedGuideSchema),
  pendingChanges: v.array(pendingChangeSchema),
  /** The steps that were left by their branch to a later step. */
  branchedStepIds: v.optional(v.array(v.string()), []),
});

type StoredState = v.InferOutput<typeof schema>;

export interface MemberGuidesState extends StoredState {
  /** The last is the topmost Step screen. */
  openSteps: OpenStep[];
  /** The next sync must fetch the account's state. */
  isAccountStale: boolean;
  /** Sends the pending changes, then fetches the account's state if it is stale. */
  syncAccount: RetryingTask;
  markAccountStale(): void;
  /** Resumes `guide`, or starts it if it has no progress in this version. */
  openStep(guide: Guide): void;
  closeStep(guide: GuideVersion): void;
  moveToStep(guide: Guide, stepIndex: number): void;
  markBranched(stepId: string): void;
  finishGuide(guide: Guide): void;
  /** Followed by `openStep`, this restarts the guide. */
  removeProgress(guideId: string): void;
  saveGuide(entry: GuideEntry): void;
  unsaveGuide(guideId: string): void;
  sendFeedback(guideId: string, helpful: boolean): void;
  sendSettings(settings: Partial<AccountSettings>): void;
  /** Discards all state unless it belongs to `memberId`. */
  switchMember(memberId: string | null): void;
  /** Keeps `pendingChanges`, in case the same member signs in again. */
  clearServerRecords(): void;
}

interface MemberGuidesDependencies extends StorageDependencies {
  getSession(): Pick<SessionState, 'member' | 'memberHttp' | 'refreshMember'>;
  recordEvent: UsageEventsState['recordEvent'];
  onSettingsFetch(settings: AccountSettings): void;
}

const EMPTY_STATE = {
  progressRecords: [],
  savedGuides: [],
  pendingChanges: [],
  branchedStepIds: [],
  openSteps: [],
};

export function createMemberGuidesStore(
  dependencies: MemberGuidesDependencies,
): PersistedStore<MemberGuidesState> {
  const { storage, logError, getSession, recordEvent, onSettingsFetch } = dependencies;
  const migrations = [(state: unknown) => migrateMemberGuidesToVersion2(state, storage)];
  const format = { key: 'memberGuides', schema, migrations };

  return createPersistedStore<MemberGuidesState>(dependencies, format, (set, get) => {
    let invalidationCount = 0;

    function recordChange(change: PendingChange): void {
      const { member } = getSession();
      if (member !== null) {
        set({ memberId: member.id, pendingChanges: appendChange(get().pendingChanges, change) });
        void get().syncAccount();
      }
    }

    async function pushChange(change: PendingChange): Promise<void> {
      try {
        const storedChange = await sendChange(getSession().memberHttp, change);
        set(applyGuideChanges(get(), [storedChange]));
      } catch (error) {
        if (!isApiError(error, 'validation_error', 'guide_not_found')) {
          throw error;
        }
        logError(`The server permanently rejected a change with kind=${change.kind}`, error);
      }
      // Compared by identity, so that a change that replaced this one stays pending.
      set({ pendingChanges: get().pendingChanges.filter((other) => other !== change) });
    }

    async function pullAccount(): Promise<void> {
      const { memberHttp, refreshMember } = getSession();
      const initialInvalidationCount = invalidationCount;
      const [records, member] = await Promise.all([fetchMemberGuides(memberHttp), refreshMember()]);
      onSettingsFetch(applySettingsChanges(member, get().pendingChanges));
      // A response can be older than an invalidation that happened during its request.
      set({ ...records, isAccountStale: invalidationCount !== initialInvalidationCount });
    }

    async function pushAndPull(): Promise<void> {
      const pushes = getSession().member ? get().pendingChanges.map(pushChange) : [];
      // A failed push blocks neither the other pushes nor the pull. It is rethrown last.
      await Promise.allSettled(pushes);
      if (getSession().member && get().isAccountStale) {
        await pullAccount();
      }
      await Promise.all(pushes);
    }

    return {
      ...EMPTY_STATE,
      memberId: null,
      isAccountStale: true,

      syncAccount: createRetryingTask(pushAndPull, (error) =>
        reportFailure(logError, 'Syncing the account', error),
      ),

      markAccountStale() {
        invalidationCount += 1;
        set({ isAccountStale: true });
      },

      openStep(guide) {
        const progress = findResumableProgress(guide, get());
        const existingStep = findOpenStep(get().openSteps, guide);
        const openStep = existingStep ?? {
          guide,
          stepIndex: progress?.currentStep ?? 1,
          baseUpdatedAt: findGuideRecord(get().progressRecords, guide.id)?.updatedAt,
        };
        set({ openSteps: [...removeOpenStep(get().openSteps, guide), openStep] });
        if (!existingStep && !progress) {
          get().moveToStep(guide, 1);
        }
      },

      closeStep: (guide) => set({ openSteps: removeOpenStep(get().openSteps, guide) }),

      moveToStep(guide, stepIndex) {
        if (findResumableProgress(guide, get()) === undefined) {
          recordEvent({ name: 'guide_started', guideId: guide.id });
        }
        const openSteps = get().openSteps.map((step) =>
          step.guide.id === guide.id ? { ...step, guide, stepIndex } : step,
        );
        const stepId = guide.steps[stepIndex - 1]?.id;
        set({ openSteps, branchedStepIds: get().branchedStepIds.filter((id) => id !== stepId) });
        recordChange(
          buildProgressChange(guide, { currentStep: stepIndex, state: 'in_progress' }, get()),
        );
      },

      markBranched: (stepId) => set({ branchedStepIds: [...get().branchedStepIds, stepId] }),

      finishGuide(guide) {
        if (findResumableProgress(guide, get())) {
          recordEvent({ name: 'guide_finished', guideId: guide.id });
        }
        recordChange(
          buildProgressChange(guide, { currentStep: guide.stepCount, state: 'finished' }, get()),
        );
      },

      removeProgress(guideId) {
        set({ openSteps: get().openSteps.filter(({ guide }) => guide.id !== guideId) });
        recordChange({ kind: 'progress', changedAt: Date.now(), guideId, record: null });
      },

      saveGuide({ guide, organisation }) {
        const record = {
          guideId: guide.id,
          guideTitle: guide.title,
          organisationName: organisation.name,
          savedAt: new Date().toISOString(),
        };
        recordChange({ kind: 'saved', changedAt: Date.now(), guideId: guide.id, record });
      },

      unsaveGuide: (guideId) =>
        recordChange({ kind: 'saved', changedAt: Date.now(), guideId, record: null }),

      sendFeedback: (guideId, helpful) =>
        recordChange({ kind: 'feedback', changedAt: Date.now(), guideId, helpful }),

      sendSettings: (settings) => buildSettingsChanges(settings).forEach(recordChange),

      switchMember(memberId) {
        if (memberId === null || memberId !== get().memberId) {
          set({ ...EMPTY_STATE, memberId });
        }
        get().markAccountStale();
      },

      clearServerRecords: () => set({ progressRecords: [], savedGuides: [], openSteps: [] }),
    };
  });
}
