import type { Progress, SavedGuide, Settings } from './api';

/** A write that the server has not acknowledged. A null `record` is a deletion. */
export type PendingChange =
  | { kind: 'progress'; guideId: string; record: Progress | null }
  | { kind: 'saved'; guideId: string; record: SavedGuide | null }
  | { kind: 'feedback'; guideId: string; helpful: boolean }
  | { kind: 'settings'; settings: Partial<Settings> };

/** Both lists are ordered newest first. */
export interface MemberGuides {
  progressRecords: Progress[];
  savedGuides: SavedGuide[];
}
