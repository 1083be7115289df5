import { gradients, type GradientName } from '../../theme';
import { selectBySeed } from '../../utils/selectBySeed';
import type { IconName } from './Icon';
import { getCoverIcons } from './topicIcons';

/** A tile's centre relative to the main tile's centre, in multiples of the main tile's size. */
interface TileOffset {
  x: number;
  y: number;
}

interface CoverLayout {
  /** The main tile's centre on a wide cover, as a fraction of the width. */
  focusX: number;
  rotationDegrees: number;
  highlightOffset: TileOffset;
  translucentOffset: TileOffset;
}

export interface CoverDesign extends CoverLayout {
  gradient: GradientName;
  /** The icons of the main, highlight and translucent tiles. */
  icons: IconName[];
}

// Every layout leaves the leading corners free for a badge, a logo or a play button.
const LAYOUTS: CoverLayout[] = [
  {
    focusX: 0.68,
    rotationDegrees: 8,
    highlightOffset: { x: 0.58, y: -0.52 },
    translucentOffset: { x: -0.9, y: 0.36 },
  },
  {
    focusX: 0.56,
    rotationDegrees: -9,
    highlightOffset: { x: 0.62, y: 0.42 },
    translucentOffset: { x: -0.9, y: -0.12 },
  },
  {
    focusX: 0.6,
    rotationDegrees: -6,
    highlightOffset: { x: -0.6, y: -0.42 },
    translucentOffset: { x: 0.9, y: 0.3 },
  },
  {
    focusX: 0.62,
    rotationDegrees: 11,
    highlightOffset: { x: -0.6, y: 0.38 },
    translucentOffset: { x: 0.9, y: -0.32 },
  },
];

const GRADIENT_NAMES = Object.keys(gradients) as GradientName[];

function getItemGradient(itemId: string): GradientName {
  return selectBySeed(GRADIENT_NAMES, `gradient:${itemId}`);
}

function getAlternativeGradient(itemId: string): GradientName {
  const itemGradient = getItemGradient(itemId);
  const otherGradients = GRADIENT_NAMES.filter((name) => name !== itemGradient);
  return selectBySeed(otherGradients, itemId);
}

/** Maps each item to its own gradient, or to another one where it would repeat that of the previous item. */
export function getAlternatingGradients<Item extends { itemId: string }>(
  items: readonly Item[],
): Map<Item, GradientName> {
  const gradientsByItem = new Map<Item, GradientName>();
  let previousGradient: GradientName | undefined;
  for (const item of items) {
    const itemGradient = getItemGradient(item.itemId);
    const gradient = itemGradient === previousGradient ? getAlternativeGradient(item.itemId) : itemGradient;
    gradientsByItem.set(item, gradient);
    previousGradient = gradient;
  }
  return gradientsByItem;
}

/** The topic selects the icons; `itemId` selects their order, the layout and the default `gradient`. */
export function getCoverDesign(
  itemId: string,
  topicIds: readonly string[],
  gradient: GradientName = getItemGradient(itemId),
): CoverDesign {
  const icons = getCoverIcons(topicIds);
  const mainIcon = selectBySeed(icons, `icon:${itemId}`);

  return {
    ...selectBySeed(LAYOUTS, `layout:${itemId}`),
    gradient,
    icons: [mainIcon, ...icons.filter((icon) => icon !== mainIcon)],
  };
}
