import type { Guide } from '../types/api';

/** The position of a mounted Step screen. Local moves change it, and a sync does not. */
export interface OpenStep {
  guide: Guide;
  stepIndex: number;
  /** `updatedAt` of the server's record when the screen opened. Later records are never shown. */
  baseUpdatedAt: string | undefined;
}

export type GuideVersion = Pick<Guide, 'id' | 'version'>;

export function findOpenStep(
  openSteps: OpenStep[],
  { id, version }: GuideVersion,
): OpenStep | undefined {
  return openSteps.find(({ guide }) => guide.id === id && guide.version === version);
}

export function removeOpenStep(openSteps: OpenStep[], guide: GuideVersion): OpenStep[] {
  return openSteps.filter((step) => step !== findOpenStep(openSteps, guide));
}
