import { buildGuideUrl } from '../utils/guideLink';
import { useDevice } from './useDevice';

/** Returns a function that shares `message`, followed by the guide's link. */
export function useGuideShare(slug: string): (message: string) => void {
  const { config, shareText, logError } = useDevice();
  return (message) => {
    shareText(`${message}\n${buildGuideUrl(config.linkOrigin, slug)}`).catch((error) =>
      logError('Opening the share sheet failed', error),
    );
  };
}
