// A wrong match is worse than none, so these rules discard mentions that probably mean something else.
import { chooseCandidate } from './choose-candidate.ts';
import { isMajorCity, isMajorRegion, isWorldCity } from './hierarchy.ts';
import { isQualified, type Mention } from './mentions.ts';
import type { Location } from './types.ts';
import { UNAMBIGUOUS_COUNTRY_CODES } from './vocabulary.ts';

const MIN_SITE_CITY_NAME_LENGTH = 4;

/** A name that shares its segment with other words needs a qualifier: "Buck Mason HQ" is not Mason, Ohio. */
function isReliable(mention: Mention): boolean {
  return isQualified(mention) || (mention.startsSegment && mention.endsSegment);
}

/** A major city or a country, followed by the name of a site: "Bangalore Tech Park". */
function isSiteName(mention: Mention, countryCode: string | null): boolean {
  if (!mention.startsSegment) return false;
  if (mention.text.length < MIN_SITE_CITY_NAME_LENGTH) return UNAMBIGUOUS_COUNTRY_CODES.has(mention.text);
  const location = chooseCandidate(mention, countryCode);
  return location !== undefined && (location.kind === 'country' || isMajorCity(location));
}

/** Whether `mention` reads as the region or country of an address, rather than as the next city of a list. */
function isAddressArea(mention: Mention, location: Location): boolean {
  if (isQualified(mention)) return mention.candidates.some((candidate) => candidate.kind === 'region');
  return location.kind !== 'city' && !mention.candidates.some(isMajorCity);
}

/** "Berlin, VT" is a town in Vermont that the gazetteer lacks, and not the German city. */
function isUnknownNamesake(mention: Mention, laterMentions: Mention[], countryCode: string | null): boolean {
  const [areaMention] = laterMentions;
  if (!areaMention || mention.isCode || isQualified(mention)) return false;
  const location = chooseCandidate(mention, countryCode);
  const area = chooseCandidate(areaMention, countryCode);
  if (!location || !area) return false;

  if (location.kind === 'city' && !isMajorCity(location))
    return areaMention.isCode || isAddressArea(areaMention, area);
  if (!isAddressArea(areaMention, area) || laterMentions.length > 1) return false;

  const endsInMajorRegion = area.kind !== 'country' && areaMention.candidates.some(isMajorRegion);
  // "Peru, VT" is an address, and "California, Texas" is a list.
  if (location.kind !== 'city') return endsInMajorRegion && (areaMention.isCode || isQualified(areaMention));
  return endsInMajorRegion || !(areaMention.isCode || isWorldCity(location));
}

/** Beside a named location, a country code that qualifies nothing is a site's abbreviation: "Hong Kong, STP". */
function isSiteAbbreviation(mention: Mention, mentions: Mention[], countryCode: string | null): boolean {
  if (!mention.isCode || isQualified(mention) || UNAMBIGUOUS_COUNTRY_CODES.has(mention.text)) return false;
  if (chooseCandidate(mention, countryCode)?.kind !== 'country') return false;
  const isInsideAddress = mention.followsUnknownWord && mention !== mentions.at(-1);
  return isInsideAddress || mentions.some((otherMention) => !otherMention.isCode);
}

function dropUnknownNamesakes(mentions: Mention[], countryCode: string | null): Mention[] {
  const namesakeFlags = mentions.map((mention, index) =>
    isUnknownNamesake(mention, mentions.slice(index + 1), countryCode),
  );
  return mentions
    .map((mention, index) => (namesakeFlags[index - 1] ? { ...mention, followsUnknownWord: true } : mention))
    .filter((_mention, index) => !namesakeFlags[index]);
}

export function selectMentions(allMentions: Mention[], countryCode: string | null): Mention[] {
  const reliableMentions = allMentions.filter(isReliable);
  if (reliableMentions.length === 0) return allMentions.filter((mention) => isSiteName(mention, countryCode));
  const mentions = dropUnknownNamesakes(reliableMentions, countryCode);
  return mentions.filter((mention) => !isSiteAbbreviation(mention, mentions, countryCode));
}
