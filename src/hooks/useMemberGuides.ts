import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { MemberGuidesState } from '../store/memberGuides.store';
import type { Progress, SavedGuide } from '../types/api';
import type { MemberGuides } from '../types/pendingChange';
import { applyGuideChanges } from '../utils/pendingChanges';
import { findGuideRecord } from '../utils/progress';
import { useCatalogue } from './useCatalogue';
import { useStores } from './useStores';

const VISITOR_GUIDES: MemberGuides = { progressRecords: [], savedGuides: [] };

/** Selects from the server's records with the pending changes applied. A visitor has none. */
function useMemberGuides<Selection>(select: (memberGuides: MemberGuides) => Selection): Selection {
  const { session, memberGuides } = useStores();
  const isMember = useStore(session, (state) => state.member !== null);
  return useStore(
    memberGuides,
    useShallow((state) =>
      select(isMember ? applyGuideChanges(state, state.pendingChanges) : VISITOR_GUIDES),
    ),
  );
}

export function useProgress(guideId: string): Progress | undefined {
  return useMemberGuides(({ progressRecords }) => findGuideRecord(progressRecords, guideId));
}

export function useIsGuideSaved(guideId: string): boolean {
  return useMemberGuides(({ savedGuides }) => findGuideRecord(savedGuides, guideId) !== undefined);
}

/** Returns the two lists on Home. A withdrawn guide that belongs in both is only in the first. */
export function useMemberGuideLists(): {
  unfinishedRecords: Progress[];
  savedGuides: SavedGuide[];
} {
  const progressRecords = useMemberGuides((records) => records.progressRecords);
  const savedGuides = useMemberGuides((records) => records.savedGuides);
  const { guideEntriesById } = useCatalogue();
  const unfinishedRecords = progressRecords.filter((record) => record.state === 'in_progress');
  return {
    unfinishedRecords,
    savedGuides: savedGuides.filter(
      ({ guideId }) =>
        guideEntriesById.has(guideId) || !findGuideRecord(unfinishedRecords, guideId),
    ),
  };
}

type MemberGuideActions = Pick<
  MemberGuidesState,
  | 'openStep'
  | 'closeStep'
  | 'moveToStep'
  | 'markBranched'
  | 'finishGuide'
  | 'removeProgress'
  | 'saveGuide'
  | 'unsaveGuide'
  | 'sendFeedback'
>;

/** The actions never change, so this does not subscribe to the store. */
export function useMemberGuideActions(): MemberGuideActions {
  return useStores().memberGuides.getState();
}
