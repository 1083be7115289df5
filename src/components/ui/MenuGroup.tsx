import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

/** A card of rows with a divider between each pair. */
export function MenuGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
