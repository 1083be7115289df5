import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, type Tone } from '../../theme';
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
  // Enlarged text needs the width that the icon and the accessory would take.
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;

  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {hasLargeText && accessory}
      </View>
      {!hasLargeText && accessory && <View>{accessory}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
