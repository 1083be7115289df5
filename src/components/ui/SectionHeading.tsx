import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeadingProps {
  title: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, action, style }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { justifyContent: 'flex-end' },
});
