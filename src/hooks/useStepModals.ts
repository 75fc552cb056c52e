import { type Ref, useState } from 'react';
import { View } from 'react-native';

import { useAccessibilityFocus } from './useAccessibilityFocus';
import { useAppNavigation } from './useAppNavigation';

export type StepModalName = 'Zoom' | 'Explanation' | 'StepHelp';

export interface StepModals {
  /** The modal that was last opened from the current step. */
  lastModalName: StepModalName | null;
  openModal(name: StepModalName): void;
}

export function useStepModals(slug: string, stepIndex: number): StepModals {
  const navigation = useAppNavigation();
  const [lastModal, setLastModal] = useState<{ stepIndex: number; name: StepModalName } | null>(
    null,
  );
  if (lastModal !== null && lastModal.stepIndex !== stepIndex) {
    setLastModal(null);
  }

  function openModal(name: StepModalName): void {
    setLastModal({ stepIndex, name });
    navigation.navigate(name, { slug, stepIndex });
  }

  return { lastModalName: lastModal?.name ?? null, openModal };
}

/** Returns the props of the control that opens a modal, and regains screen-reader focus after it. */
export function useModalButton(
  modals: StepModals,
  name: StepModalName,
): { ref: Ref<View>; onPress(): void } {
  const ref = useAccessibilityFocus(modals.lastModalName === name);
  return { ref, onPress: () => modals.openModal(name) };
}
