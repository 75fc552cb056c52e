import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { AppState } from 'react-native';

import type { DeviceServices, StepNotifier } from '../services/device/types';
import type { RootStackParamList } from '../types/navigation';
import type { NotificationPress } from '../types/stepNotification';
import { PRESS_LOCK_MS } from '../utils/pressLock';
import { createStepNotificationActions, type NotificationStores } from './stepNotificationActions';

/**
 * Shows the open step in a notification while the app is in the background, and handles its
 * presses. Returns the function to call whenever the navigator becomes ready.
 */
export function connectStepNotifier(
  notifier: StepNotifier,
  device: DeviceServices,
  stores: NotificationStores,
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): () => void {
  const { showOpenStep, applyButtonPress, dismissStep } = createStepNotificationActions(
    notifier,
    device,
    stores,
  );
  let lastPressTime = 0;
  let wasLaunchPressRead = false;
  /** A press that arrived before the navigator was ready. */
  let deferredPress: NotificationPress | null = null;

  function logFailure(error: unknown): void {
    device.logError('Updating the step notification failed', error);
  }

  function isMember(): boolean {
    return stores.session.getState().member !== null;
  }

  /** False while a branch's guide covers the Step screen, which stays mounted beneath it. */
  function isFollowingStep(): boolean {
    const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || [];
    return (
      routes.findLast(({ name }) => name === 'Step' || name === 'GuideOverview')?.name === 'Step'
    );
  }

  function openPressedScreen(press: NotificationPress): void {
    deferredPress = navigationRef.isReady() ? null : press;
    if (deferredPress || !isMember()) {
      return;
    }
    const params = { slug: press.step.slug };
    if (press.action === 'finish') {
      navigationRef.reset({ routes: [{ name: 'Home' }, { name: 'Done', params }] });
    } else if (isFollowingStep()) {
      navigationRef.dispatch(StackActions.popTo('Step', params));
    } else {
      navigationRef.navigate('Step', params);
    }
  }

  async function handlePress(press: NotificationPress): Promise<void> {
    // The second tap of a double tap can land on the notification that the first one posted.
    const isRepeat = Math.abs(Date.now() - lastPressTime) < PRESS_LOCK_MS;
    lastPressTime = Date.now();
    if (press.action === 'open' || press.action === 'finish') {
      openPressedScreen(isRepeat ? { ...press, action: 'open' } : press);
    }
    if (press.action !== 'open' && !isRepeat && (await stores.loadStores()) && isMember()) {
      await applyButtonPress(press);
    }
  }

  async function handleNavigationReady(): Promise<void> {
    // Read once, because Android returns the same launch intent on every call.
    const launchPress = wasLaunchPressRead ? null : await notifier.getLaunchPress();
    wasLaunchPressRead = true;
    const press = deferredPress ?? launchPress;
    if (press) {
      openPressedScreen(press);
    }
    if (launchPress?.action === 'finish') {
      await applyButtonPress(launchPress);
    }
    await dismissStep();
  }

  notifier.setPressHandler((press) => handlePress(press).catch(logFailure));

  AppState.addEventListener('change', (appState) => {
    const shouldShow = appState === 'background' && isFollowingStep();
    (shouldShow ? showOpenStep() : dismissStep()).catch(logFailure);
  });

  stores.session.subscribe(({ member }, previousState) => {
    if (member === null && previousState.member !== null) {
      dismissStep().catch(logFailure);
    }
  });

  return () => void handleNavigationReady().catch(logFailure);
}
