import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon tile, label and description that MenuRow, SwitchRow and RadioCardGroup share. */
export function RowLabel({
  label,
  description,
  icon,
  tone,
  accessory,
}: RowLabelProps & { accessory?: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <>
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {isNarrow && accessory}
      </View>
      {!isNarrow && accessory && <View>{accessory}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
