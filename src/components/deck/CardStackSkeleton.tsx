import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Card, Divider, Skeleton, SkeletonGroup } from '../ui';
import { CardStackLayout } from './CardStackLayout';

/** The first-load state of a CardStack. `label` is the accessible name. */
export function CardStackSkeleton({ label }: { label: string }): ReactElement {
  return (
    <SkeletonGroup label={label} style={styles.fill}>
      <CardStackLayout
        renderButtons={(buttonSize) => (
          <View style={styles.buttons}>
            {[buttonSize, sizes.touchTarget, buttonSize].map((size, index) => (
              <Skeleton key={index} width={size} height={size} radius={radii.full} />
            ))}
          </View>
        )}
      >
        <Card hasPadding={false} style={styles.card}>
          <Skeleton radius={0} style={styles.fill} />
          <View style={styles.text}>
            <Skeleton width="86%" height={20} />
            <Skeleton width="58%" height={20} />
            <Skeleton width="44%" />
            <Divider />
            <Skeleton width="62%" />
          </View>
        </Card>
      </CardStackLayout>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, borderRadius: radii.sheet },
  text: { gap: spacing.md, padding: spacing.xl },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
