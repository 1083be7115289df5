import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { InsightItem } from '../../services/api/types';
import type { GradientName } from '../../theme';
import { getInsightImageUrl } from '../../utils/insightFormatting';
import { CoverArt } from '../ui';

interface InsightCoverProps {
  insight: InsightItem;
  gradient?: GradientName;
  /** Must give the cover a size. */
  style: StyleProp<ViewStyle>;
}

export function InsightCover({
  insight,
  gradient,
  style,
  children,
}: PropsWithChildren<InsightCoverProps>): ReactElement {
  return (
    <CoverArt
      itemId={insight.itemId}
      topicIds={insight.item.topics}
      imageUrl={getInsightImageUrl(insight)}
      gradient={gradient}
      style={style}
    >
      {children}
    </CoverArt>
  );
}
