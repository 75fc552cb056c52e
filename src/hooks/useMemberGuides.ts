import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Progress } from '../types/api';
import type { MemberGuides } from '../types/pendingChange';
import { applyChanges } from '../utils/pendingChanges';
import { useRuntime } from './useRuntime';

interface MemberGuidesView extends MemberGuides {
  unfinishedRecords: Progress[];
  hasFinishedGuide: boolean;
}

/** Returns the server's records with the pending changes applied. Empty for a visitor. */
export function useMemberGuides(): MemberGuidesView {
  const { stores } = useRuntime();
  const isMember = useStore(stores.session, (state) => state.member !== null);
  const syncedState = useStore(stores.memberGuides);
  const changes = useStore(stores.pendingChanges, (state) => state.changes);

  return useMemo(() => {
    const { progressRecords, savedGuides } = applyChanges(syncedState, isMember ? changes : []);
    return {
      progressRecords,
      savedGuides,
      unfinishedRecords: progressRecords.filter((record) => record.state === 'in_progress'),
      hasFinishedGuide:
        syncedState.hasFinishedGuide ||
        progressRecords.some((record) => record.state === 'finished'),
    };
  }, [syncedState, isMember, changes]);
}
