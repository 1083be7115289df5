import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { InsightItem } from '../../services/api/types';
import { getInsightImageUrl } from '../../utils/insightFormatting';
import { CoverArt } from '../ui';

interface InsightCoverProps {
  insight: InsightItem;
  /** Must give the cover a size. */
  style: StyleProp<ViewStyle>;
}

export function InsightCover({
  insight,
  style,
  children,
}: PropsWithChildren<InsightCoverProps>): ReactElement {
  return (
    <CoverArt
      itemId={insight.itemId}
      topicIds={insight.item.topics}
      imageUrl={getInsightImageUrl(insight)}
      style={style}
    >
      {children}
    </CoverArt>
  );
}
