import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { GradientName } from '../../theme';
import { getCoverDesign } from './coverDesign';
import { RemoteImage } from './RemoteImage';
import { TopicArt } from './TopicArt';

interface CoverArtProps {
  /** Selects the art's variation, so that an item looks the same on every screen. */
  itemId: string;
  topicIds: readonly string[];
  imageUrl?: string | null;
  /** Replaces the gradient that `itemId` selects. */
  gradient?: GradientName;
  /** The height along the top edge that topic art leaves free for badges. */
  topInset?: number;
  /** Must give the cover a size, through `height`, `aspectRatio` or `flex`. */
  style: StyleProp<ViewStyle>;
}

/** Shows `imageUrl`, or topic art when it is absent or fails to load. Children are drawn on top. */
export function CoverArt({
  itemId,
  topicIds,
  imageUrl,
  gradient,
  topInset,
  style,
  children,
}: PropsWithChildren<CoverArtProps>): ReactElement {
  const styles = useStyles();
  const design = getCoverDesign(itemId, topicIds, gradient);

  return (
    <View style={[styles.cover, style]}>
      <RemoteImage
        url={imageUrl}
        style={StyleSheet.absoluteFill}
        fallback={<TopicArt design={design} topInset={topInset} />}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.divider },
}));
