import type { InitialState, LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { DeviceServices } from '../services/device/types';
import type { RootStackParamList } from '../types/navigation';
import type { SignInAttempt } from '../types/session';
import { parseGuideSlug } from '../utils/guideLink';

function buildGuideRoutes(slug: string | undefined): InitialState['routes'] {
  return [{ name: 'Home' }, ...(slug ? [{ name: 'GuideOverview', params: { slug } }] : [])];
}

/** Handles the links that arrive while the app is running. */
export function createLinkingOptions(device: DeviceServices): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [device.config.linkOrigin, 'tapalong://'],
    config: { screens: { Home: '', GuideOverview: 'g/:slug' } },
    // getInitialNavigationState handles the launch URL, which the default drops after 150 ms.
    getInitialURL: () => null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        // The system also records this link as the launch URL, which a remount would reopen.
        device.consumeLaunchUrl();
        listener(url.toLowerCase());
      });
      return () => subscription.remove();
    },
    getStateFromPath: (path) => ({ routes: buildGuideRoutes(parseGuideSlug(path)) }),
    // Without an action the stack is reset, so the overview never opens on top of a step or modal.
    getActionFromState: () => undefined,
  };
}

/** Restores the code form of `signInAttempt`, unless `launchUrl` names another guide. */
export function getInitialNavigationState(
  launchUrl: string | null,
  signInAttempt: SignInAttempt | null,
): InitialState {
  const linkedSlug = parseGuideSlug(launchUrl ?? '');
  if (signInAttempt) {
    const { intent } = signInAttempt;
    if (linkedSlug === undefined || linkedSlug === intent?.slug) {
      return {
        routes: [...buildGuideRoutes(intent?.slug), { name: 'SignIn', params: { intent } }],
      };
    }
  }
  return { routes: buildGuideRoutes(linkedSlug) };
}
