import type { Guide } from '../types/api';
import { buildGuideUrl } from '../utils/guideLink';
import { getImageFileName } from '../utils/imageNames';
import { renderGuideHtml } from '../utils/print/guideHtml';
import { useCatalogue } from './useCatalogue';
import { useDevice } from './useDevice';

/** Returns a function that opens the print dialog. Every image of `guide` must be cached. */
export function useGuidePrint(guide: Guide): () => Promise<void> {
  const { config, imageStorage, printHtml } = useDevice();
  const { guideEntriesById } = useCatalogue();

  return async () => {
    // The print engines load no local files, so the images are inlined.
    const imageDataUris = await Promise.all(
      guide.steps.map((step) => imageStorage.readDataUri(getImageFileName(step.imageUrl))),
    );
    await printHtml(
      renderGuideHtml({
        guide,
        guideUrl: buildGuideUrl(config.linkOrigin, guide.slug),
        imageDataUris,
        findGuideTitle: (guideId) => guideEntriesById.get(guideId)?.guide.title,
      }),
    );
  };
}
