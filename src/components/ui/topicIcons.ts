import type { IconName } from './Icon';

type FilledIconName = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];
type IconSet = readonly [FilledIconName, FilledIconName, FilledIconName];

const DEFAULT_ICONS: IconSet = ['briefcase', 'compass', 'star'];

// The first icon identifies the topic; cover art uses all three.
const ICONS_BY_TOPIC_ID = new Map<string, IconSet>([
  ['software-engineering', ['code-slash', 'terminal', 'git-branch']],
  ['data-ai', ['analytics', 'hardware-chip', 'server']],
  ['finance', ['trending-up', 'cash', 'pie-chart']],
  ['consulting', ['bulb', 'easel', 'extension-puzzle']],
  ['marketing', ['megaphone', 'magnet', 'share-social']],
  ['sales', ['pricetag', 'trophy', 'cart']],
  ['product-management', ['layers', 'map', 'phone-portrait']],
  ['design', ['color-palette', 'brush', 'shapes']],
  ['engineering', ['construct', 'cog', 'speedometer']],
  ['accounting', ['calculator', 'receipt', 'wallet']],
  ['law', ['library', 'document-text', 'shield-checkmark']],
  ['human-resources', ['people', 'id-card', 'chatbubbles']],
  ['operations', ['cube', 'boat', 'clipboard']],
  ['healthcare', ['medkit', 'pulse', 'bandage']],
  ['science', ['flask', 'planet', 'telescope']],
  ['sustainability', ['leaf', 'earth', 'sunny']],
  ['media', ['film', 'mic', 'camera']],
  ['public-sector', ['business', 'flag', 'train']],
  ['education', ['school', 'book', 'pencil']],
  ['entrepreneurship', ['rocket', 'flash', 'storefront']],
]);

/** Returns the icons of the first known topic in `topicIds`, or the default icons. */
export function getCoverIcons(topicIds: readonly string[]): IconSet {
  return topicIds.map((topicId) => ICONS_BY_TOPIC_ID.get(topicId)).find(Boolean) ?? DEFAULT_ICONS;
}

/** Returns the outline icon for a topic's chip or badge. */
export function getTopicIcon(topicId: string): IconName {
  return `${getCoverIcons([topicId])[0]}-outline`;
}
