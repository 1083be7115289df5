import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwipeDirection } from '../../hooks/useCardStack';
import { spacing } from '../../theme';
import { IconButton } from '../ui';

interface CardStackButtonsProps {
  /** The diameter of Skip and Save. */
  size: number;
  canUndo: boolean;
  onSwipe: (direction: SwipeDirection) => void;
  onUndo: () => void;
}

export function CardStackButtons({ size, canUndo, onSwipe, onUndo }: CardStackButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="close"
        label="Skip"
        variant="raised"
        color="textSecondary"
        size={size}
        onPress={() => onSwipe('left')}
      />
      <IconButton
        icon="arrow-undo"
        label="Undo last swipe"
        variant="raised"
        color="textSecondary"
        disabled={!canUndo}
        onPress={() => onUndo()}
      />
      <IconButton icon="heart" label="Save" variant="accent" size={size} onPress={() => onSwipe('right')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
