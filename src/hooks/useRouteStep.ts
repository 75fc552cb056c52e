import { useState } from 'react';

import type { GuideStep } from '../types/guideProps';
import type { StepReference } from '../types/navigation';
import { useLoadedGuide } from './useGuide';

/** For a screen that Step opens. The result is fixed on mount, when Step's guide is loaded. */
export function useRouteStep({ slug, stepIndex }: StepReference): GuideStep {
  const [guide] = useState(useLoadedGuide(slug));
  const step = guide?.steps[stepIndex - 1];
  if (guide === undefined || step === undefined) {
    throw new Error(`No loaded guide has slug=${slug} and stepIndex=${stepIndex}`);
  }
  return { guide, step };
}
