import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { LocationSuggestion } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { Divider, Icon, Text, Touchable, type IconName } from '../ui';

const MAX_SUGGESTION_COUNT = 3;
const ROW_HEIGHT = 52;

/** The `bottomOffset` at which a FormScrollView keeps every suggestion above the keyboard. */
export const SUGGESTIONS_BOTTOM_OFFSET = MAX_SUGGESTION_COUNT * ROW_HEIGHT + spacing.xxxl;

const KIND_ICONS: Record<LocationSuggestion['kind'], IconName> = {
  city: 'location-outline',
  region: 'map-outline',
  country: 'earth-outline',
  remote: 'laptop-outline',
};

interface LocationSuggestionListProps {
  suggestions: LocationSuggestion[];
  onSelect: (suggestion: LocationSuggestion) => void;
}

function formatArea({ name, regionName, countryName }: LocationSuggestion): string {
  return [regionName, countryName].filter((areaName) => areaName && areaName !== name).join(', ');
}

export function LocationSuggestionList({ suggestions, onSelect }: LocationSuggestionListProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="group" aria-label="Suggestions" style={styles.list}>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion, index) => (
        <Fragment key={`${suggestion.kind}:${suggestion.label}:${suggestion.lat}`}>
          {index > 0 && <Divider />}
          <Touchable aria-label={suggestion.label} style={styles.row} onPress={() => onSelect(suggestion)}>
            <Icon name={KIND_ICONS[suggestion.kind]} color="accent" />
            <View style={styles.names}>
              <Text variant="bodyStrong">{suggestion.name}</Text>
              {formatArea(suggestion) !== '' && (
                <Text variant="caption" color="textSecondary">
                  {formatArea(suggestion)}
                </Text>
              )}
            </View>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  list: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: spacing.xs,
  },
  names: { flex: 1 },
}));
