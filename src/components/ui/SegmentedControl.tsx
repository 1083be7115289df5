import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less window width per segment, relative to the text size, each takes the width of its label. */
const MIN_EQUAL_SEGMENT_WIDTH = 120;

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasEqualWidths =
    useWindowDimensions().width / useFontScale() >= segments.length * MIN_EQUAL_SEGMENT_WIDTH;

  return (
    <TabList aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.target, hasEqualWidths && styles.equalWidth]}
            onPress={() => onChange(segment.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontScale={COMPACT_MAX_FONT_SCALE}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
  target: { flexGrow: 1, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
