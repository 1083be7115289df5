import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { Badge, type BadgeProps, Text } from '../ui';

interface VideoTileRowProps {
  thumbnail: ReactElement;
  title: string;
  badge: BadgeProps;
  message: string;
}

/** `children` are the row's controls. On a small phone they take the full width, below the thumbnail. */
export function VideoTileRow({
  thumbnail,
  title,
  badge,
  message,
  children,
}: PropsWithChildren<VideoTileRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.container}>
      <View style={[styles.row, isNarrow && styles.column]}>
        {thumbnail}
        <View style={styles.details}>
          <View style={styles.header}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Badge {...badge} />
          </View>
          <Text variant="caption" color="textSecondary" style={styles.message}>
            {message}
          </Text>
          {!isCompact && children}
        </View>
      </View>
      {isCompact && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { flexDirection: 'column' },
  details: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  message: { flexGrow: 1 },
});
