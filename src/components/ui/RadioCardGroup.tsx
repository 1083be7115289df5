import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

export interface RadioOption<Value extends string> extends RowLabelProps {
  value: Value;
}

interface RadioCardGroupProps<Value extends string> {
  /** The accessible name. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioCardGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioCardGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...labelProps }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-label={labelProps.label}
            aria-checked={isSelected}
            accessibilityHint={labelProps.description}
            style={[styles.card, isSelected && styles.selected]}
            onPress={() => onChange(optionValue)}
          >
            <RowLabel {...labelProps} />
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'controlOutline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
