import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

const TITLE_WIDTHS = ['65%', '45%', '75%', '55%'] as const;
const TILE_SIZE = 48;

/** The first-load state of cards that have a tile, a title and a caption. `label` is the accessible name. */
export function RowListSkeleton({ label }: { label: string }): ReactElement {
  return (
    <SkeletonGroup label={label} style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radii.tile} />
          <View style={styles.text}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width="36%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
