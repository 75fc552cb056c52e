import type { InitialState, LinkingOptions } from '@react-navigation/native';

import type { DeviceServices } from '../services/device/types';
import type { AppRuntime } from '../store/runtime';
import type { RootStackParamList } from '../types/navigation';

export function createLinkingOptions(device: DeviceServices): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [device.config.linkOrigin, 'tapalong://'],
    config: { initialRouteName: 'Home', screens: { Home: '', GuideOverview: 'g/:slug' } },
    // The default gives up after 150 ms, which a slow phone can exceed.
    getInitialURL: () => device.getLaunchUrl(),
    // Without an action the stack is reset, so the overview never opens on top of a step or modal.
    getActionFromState: () => undefined,
  };
}

/** Reopens the code form if the app was killed during sign-in, unless another link launched it. */
export function getRestoredNavigationState({
  device,
  stores,
}: AppRuntime): InitialState | undefined {
  const { signInAttempt } = stores.session.getState();
  if (signInAttempt === null) {
    return undefined;
  }
  const { intent } = signInAttempt;
  const linkedSlug = device.getLaunchUrl()?.match(/\/g\/([\w-]+)/)?.[1];
  if (linkedSlug !== undefined && linkedSlug !== intent?.guide.slug) {
    return undefined;
  }
  const overviewRoutes = intent
    ? [{ name: 'GuideOverview', params: { slug: intent.guide.slug } }]
    : [];
  return { routes: [{ name: 'Home' }, ...overviewRoutes, { name: 'SignIn', params: { intent } }] };
}
