import { fetchJson } from './app';

export async function fetchEventNames(slug) {
  const { id } = await fetchJson(`/guides/${slug}`);
  const counts = await fetchJson('/dev/events');
  return counts.filter(({ guideId }) => guideId === id).map(({ name }) => name);
}
