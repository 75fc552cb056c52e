import { AppState } from 'react-native';

import type { DeviceServices, StepNotifier, Utterance } from '../services/device/types';
import type { AppStores } from '../store/createStores';
import type { Guide, Step } from '../types/api';
import type { NotificationPress, NotifiedStep } from '../types/stepNotification';
import { getFullStepText } from '../utils/guideText';
import { formatForSpeech } from '../utils/numbersInText';
import { getPreviousStepIndex } from '../utils/progress';
import { buildStepNotification } from './buildStepNotification';

export type NotificationStores = Pick<
  AppStores,
  'loadStores' | 'session' | 'settings' | 'guides' | 'memberGuides'
>;

interface StepNotificationActions {
  /** Shows the topmost open step, if there is one and the setting is on. */
  showOpenStep(): Promise<void>;
  /** Removes the notification, and stops the speech that a press of it started. */
  dismissStep(): Promise<void>;
  /** Moves or finishes the saved progress, and shows the new step. */
  applyButtonPress(press: NotificationPress): Promise<void>;
}

export function createStepNotificationActions(
  notifier: StepNotifier,
  device: DeviceServices,
  { settings, guides, memberGuides }: NotificationStores,
): StepNotificationActions {
  let utterance: Utterance | null = null;

  async function showStep(guide: Guide, step: Step): Promise<void> {
    if (await notifier.hasPermission()) {
      await notifier.showNotification(buildStepNotification({ guide, step }));
    } else {
      settings.getState().changeDeviceSettings({ isStepNotificationEnabled: false });
    }
    // The app may have returned to the foreground, and cancelled, before the notification showed.
    if (AppState.currentState === 'active') {
      await notifier.cancelNotification();
    }
  }

  async function readStep(step: Step): Promise<void> {
    const { isAutoReadEnabled, speechRate } = settings.getState();
    if (isAutoReadEnabled && !(await device.isScreenReaderEnabled())) {
      utterance = { text: formatForSpeech(getFullStepText(step)), rate: speechRate };
      await device.speechEngine.startSpeech(utterance);
    }
  }

  /** After the process was killed no Step is open, so the guide comes from the cache. */
  async function findGuide({ slug, guideVersion }: NotifiedStep): Promise<Guide | undefined> {
    const openStep = memberGuides.getState().openSteps.find(({ guide }) => guide.slug === slug);
    const guide = openStep?.guide ?? (await guides.getState().loadCachedGuide(slug));
    return guide?.version === guideVersion ? guide : undefined;
  }

  return {
    async showOpenStep() {
      const openStep = memberGuides.getState().openSteps.at(-1);
      const step = openStep?.guide.steps[openStep.stepIndex - 1];
      if (openStep && step && settings.getState().isStepNotificationEnabled) {
        await showStep(openStep.guide, step);
      }
    },

    async dismissStep() {
      await notifier.cancelNotification();
      if (utterance) {
        await device.speechEngine.stopSpeech(utterance);
      }
    },

    async applyButtonPress({ action, step: notifiedStep }) {
      const { branchedStepIds, moveToStep, finishGuide, syncAccount } = memberGuides.getState();
      const guide = await findGuide(notifiedStep);
      if (guide === undefined) {
        await notifier.cancelNotification();
        return;
      }
      // Relative to the notification's own step, so that repeated presses on it are idempotent.
      const { stepIndex } = notifiedStep;
      const targetIndex =
        action === 'back' ? getPreviousStepIndex(guide, stepIndex, branchedStepIds) : stepIndex + 1;
      const targetStep = guide.steps[targetIndex - 1];
      if (targetStep) {
        moveToStep(guide, targetIndex);
        await showStep(guide, targetStep);
        await readStep(targetStep);
      } else {
        finishGuide(guide);
        await notifier.cancelNotification();
      }
      await syncAccount();
    },
  };
}
