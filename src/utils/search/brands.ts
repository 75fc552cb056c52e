/**
 * A bank, phone or app that a query names is a condition on the guides offered.
 * The server applies the same rule. brands.generated.json is a copy of its brands.json.
 */
import type { GuideSummary } from '../../types/api';
import NAMES_BY_BRAND_BY_KIND from './brands.generated.json';
import { splitWords } from './words';

export interface Brand {
  id: string;
  kind: string;
  names: string[];
}

export interface BrandedGuide {
  guide: GuideSummary;
  brands: Brand[];
}

const BRANDS: Brand[] = Object.entries(NAMES_BY_BRAND_BY_KIND).flatMap(([kind, namesByBrand]) =>
  Object.entries(namesByBrand).map(([id, names]) => ({ id, kind, names })),
);
// Longest first, so that the homonym "first direct debit" does not name First Direct.
const BRAND_NAMES = BRANDS.flatMap(({ names }) => names).sort((a, b) => b.length - a.length);
const BRAND_NAME_PATTERN = new RegExp(`\\b(${BRAND_NAMES.join('|')})\\b`, 'g');

/** One name can give several brands: "Samsung" gives both samsung and android. */
export function findBrands(text: string): Brand[] {
  const foundNames: string[] = splitWords(text).join(' ').match(BRAND_NAME_PATTERN) ?? [];
  return BRANDS.filter(({ names }) => foundNames.some((name) => names.includes(name)));
}

/** Drops the guides of rival brands, and an Android guide when the named Samsung has its own. */
export function filterByBrands(candidates: BrandedGuide[], namedBrands: Brand[]): GuideSummary[] {
  const namedKinds = new Set(namedBrands.map(({ kind }) => kind));
  const matches = candidates
    .map(({ guide, brands }) => ({
      guide,
      brands: brands.filter(({ kind }) => namedKinds.has(kind)),
    }))
    .filter(({ brands }) => brands.every((brand) => namedBrands.includes(brand)));

  function hasCloserMatch({ guide, brands }: BrandedGuide): boolean {
    return matches.some(
      (other) => other.brands.length > brands.length && other.guide.title === guide.title,
    );
  }

  return matches
    .filter((match) => match.brands.length === 0 || !hasCloserMatch(match))
    .map(({ guide }) => guide);
}
