import type { GuideSummary } from '../types/api';
import { useAppNavigation } from './useAppNavigation';
import { useMemberGuideActions } from './useMemberGuides';

/** Returns a function that discards the progress in `guide` and opens its first step. */
export function useGuideRestart(guide: GuideSummary): () => void {
  const navigation = useAppNavigation();
  const { removeProgress } = useMemberGuideActions();
  return () => {
    removeProgress(guide.id);
    navigation.navigate('Step', { slug: guide.slug });
  };
}
