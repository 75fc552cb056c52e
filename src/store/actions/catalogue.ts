import { fetchCatalogue } from '../../services/catalogue.service';
import { getErrorCode } from '../../services/http.client';
import type { AppRuntime } from '../runtime';
import { markGuideUnavailable } from './guides';

export async function refreshCatalogue(runtime: AppRuntime): Promise<void> {
  const { http, stores, tasks } = runtime;
  // Read before the request: a guide cached during it may be newer than the response.
  const cachedSlugs = stores.guideCache.getState().entries.map((entry) => entry.slug);
  try {
    const document = await fetchCatalogue(http, stores.catalogue.getState().etag);
    if (document) {
      stores.catalogue.setState({ catalogue: document.body, etag: document.etag });
      const publishedSlugs = new Set(document.body.guides.map((guide) => guide.slug));
      cachedSlugs
        .filter((slug) => !publishedSlugs.has(slug))
        .forEach((slug) => markGuideUnavailable(runtime, slug));
    }
  } catch (error) {
    stores.connection.setState({ catalogueErrorCode: getErrorCode(error) });
    throw error;
  }
  stores.connection.setState({ catalogueErrorCode: null });
  void tasks.updateGuideCache();
}

/** Unlike an automatic retry, this shows the loading state. */
export function retryCatalogue({ stores, tasks }: AppRuntime): void {
  stores.connection.setState({ catalogueErrorCode: null });
  void tasks.refreshCatalogue();
}
