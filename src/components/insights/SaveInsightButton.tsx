import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSavedInsightToggle } from '../../hooks/useSavedInsights';
import type { InsightItem } from '../../services/api/types';
import { getInsightTitle } from '../../utils/insightFormatting';
import { FavouriteButton } from '../jobs/FavouriteButton';

interface SaveInsightButtonProps {
  insight: InsightItem;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SaveInsightButton({ insight, isMuted = false, style }: SaveInsightButtonProps): ReactElement {
  const { isSaved, toggleSaved } = useSavedInsightToggle(insight);
  const title = getInsightTitle(insight);

  return (
    <FavouriteButton
      label={isSaved ? `Remove ${title} from Saved` : `Save ${title}`}
      isFavourite={isSaved}
      isMuted={isMuted}
      style={style}
      onPress={toggleSaved}
    />
  );
}
