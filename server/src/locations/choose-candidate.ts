import { filterInside, getCountry, isInside, isMajorCity, isMajorRegion } from './hierarchy.ts';
import { isQualified, type Mention } from './mentions.ts';
import type { Location } from './types.ts';
import { CITY_FIRST_NAMES } from './vocabulary.ts';

/** A foreign city must be this many times larger than its namesake in the preferred country. */
export const FOREIGN_POPULATION_RATIO = 10;

function chooseByPopulation(
  candidates: Location[],
  preferredCountryCode: string | null,
): Location | undefined {
  const sortedCandidates = candidates.toSorted((first, second) => second.population - first.population);
  const [largest] = sortedCandidates;
  const domestic = sortedCandidates.find((candidate) => getCountry(candidate).id === preferredCountryCode);
  return domestic && largest.population < domestic.population * FOREIGN_POPULATION_RATIO ? domestic : largest;
}

function isNamedAfterCity(location: Location, namesakes: Location[]): boolean {
  return (
    location.kind === 'region' &&
    namesakes.some((namesake) => isInside(namesake, location) || isMajorCity(namesake))
  );
}

/** A country, then a major region, then the most populous. */
function chooseByName(candidates: Location[], preferredCountryCode: string | null): Location | undefined {
  return (
    // In the US, "Georgia" is the state.
    candidates.find(
      (candidate) => isMajorRegion(candidate) && getCountry(candidate).id === preferredCountryCode,
    ) ??
    candidates.find((candidate) => candidate.kind === 'country') ??
    chooseByPopulation(candidates.filter(isMajorRegion), preferredCountryCode) ??
    chooseByPopulation(
      candidates.filter((candidate) => !isNamedAfterCity(candidate, candidates)),
      preferredCountryCode,
    )
  );
}

/** "CA" is Canada in Canada, and California elsewhere. Alone, the code of a minor region means nothing. */
function chooseByCode(candidates: Location[], preferredCountryCode: string | null): Location | undefined {
  const areas = candidates.filter((candidate) => candidate.kind !== 'city');
  return (
    areas.find((area) => getCountry(area).id === preferredCountryCode) ??
    areas.find((area) => getCountry(area).id === 'US') ??
    areas.find((area) => area.kind === 'country') ??
    areas.find(isMajorRegion)
  );
}

/** When a qualifier is both a region and a country ("Ontario, CA"): the preferred country, else the region. */
function narrowByQualifier(
  { candidates, qualifiers }: Mention,
  preferredCountryCode: string | null,
): Location[] {
  const domesticCandidates = candidates.filter(
    (candidate) => getCountry(candidate).id === preferredCountryCode,
  );
  const eligibleCandidates = domesticCandidates.length > 0 ? domesticCandidates : candidates;
  const regions = qualifiers.filter((qualifier) => qualifier.kind === 'region');
  const regionalCandidates = filterInside(eligibleCandidates, regions);
  return regionalCandidates.length > 0 ? regionalCandidates : eligibleCandidates;
}

export function chooseCandidate(mention: Mention, preferredCountryCode: string | null): Location | undefined {
  if (CITY_FIRST_NAMES.has(mention.text)) {
    // After a town that the gazetteer lacks, as in "Champlain, New York", the name means the state.
    const isState = mention.followsUnknownWord || (mention.isCode && isQualified(mention));
    const location = mention.candidates.find((candidate) =>
      isState ? isMajorRegion(candidate) : candidate.kind === 'city',
    );
    if (location) return location;
  }
  if (isQualified(mention))
    return chooseByName(narrowByQualifier(mention, preferredCountryCode), preferredCountryCode);
  if (mention.isCode) return chooseByCode(mention.candidates, preferredCountryCode);
  return chooseByName(mention.candidates, preferredCountryCode);
}
