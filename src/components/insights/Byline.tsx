import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { OptionalArtwork, Text } from '../ui';

export const BYLINE_IMAGE_SIZE = 44;

interface BylineProps {
  image: ReactNode;
  name: string;
  detail: string;
}

export function Byline({ image, name, detail }: BylineProps): ReactElement {
  return (
    <View style={styles.byline}>
      <OptionalArtwork>{image}</OptionalArtwork>
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
