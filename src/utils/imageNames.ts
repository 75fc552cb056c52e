import type { Catalogue, Guide } from '../types/api';

/** The server names each image by its content hash, so the name alone identifies it. */
export function getImageFileName(imageUrl: string): string {
  return imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
}

export function resolveImageUrl(imageUrl: string, apiOrigin: string): string {
  return imageUrl.startsWith('/') ? apiOrigin + imageUrl : imageUrl;
}

export function getGuideImageUrls(guide: Guide): string[] {
  return [...guide.steps.map((step) => step.imageUrl), guide.organisation.logoUrl];
}

export function getCatalogueImageUrls(catalogue: Catalogue | null): string[] {
  if (catalogue === null) {
    return [];
  }
  return [
    ...catalogue.topics.map((topic) => topic.pictureUrl),
    ...catalogue.organisations.map((organisation) => organisation.logoUrl),
  ];
}
