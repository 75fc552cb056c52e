import { useState } from 'react';

import type { Guide, Step } from '../types/api';
import type { StepReference } from '../types/navigation';
import { useLoadedGuide } from './useGuide';

export interface GuideStep {
  guide: Guide;
  step: Step;
}

/** For a screen that Step opens. The result is fixed on mount, when Step's guide is loaded. */
export function useRouteStep({ slug, stepIndex }: StepReference): GuideStep {
  const [guide] = useState(useLoadedGuide(slug));
  const step = guide?.steps[stepIndex - 1];
  if (guide === undefined || step === undefined) {
    throw new Error(`No loaded guide has slug=${slug} and stepIndex=${stepIndex}`);
  }
  return { guide, step };
}
