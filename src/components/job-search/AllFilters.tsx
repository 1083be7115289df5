import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobFilters } from '../../hooks/useJobSearch';
import { spacing } from '../../theme';
import { Divider, SwitchRow, Text } from '../ui';
import { ChoiceFilter } from './ChoiceFilter';
import { type ChoiceFilterName, FILTER_TITLES } from './jobFilters';
import { LocationFilter } from './LocationFilter';

interface AllFiltersProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function AllFilters({ filters, onChange }: AllFiltersProps): ReactElement {
  function changeLocation(location: string): void {
    onChange({ ...filters, location });
  }

  function renderChoiceFilter(name: ChoiceFilterName): ReactElement {
    return (
      <View style={styles.section}>
        <Text role="heading" variant="bodyStrong">
          {FILTER_TITLES[name]}
        </Text>
        <ChoiceFilter name={name} layout="chips" filters={filters} onChange={onChange} />
      </View>
    );
  }

  return (
    <View style={styles.sections}>
      <LocationFilter
        label={FILTER_TITLES.location}
        value={filters.location}
        onChangeText={changeLocation}
        onSelect={changeLocation}
      />
      {renderChoiceFilter('kind')}
      {renderChoiceFilter('postedWithin')}
      {renderChoiceFilter('workMode')}
      <View>
        <Divider />
        <SwitchRow
          label={FILTER_TITLES.visaSponsorship}
          description="Only jobs that offer sponsorship"
          value={filters.visaSponsorship ?? false}
          // The API reads false as "does not sponsor", so the switch's off position omits the filter.
          onValueChange={(isOn) => onChange({ ...filters, visaSponsorship: isOn || undefined })}
        />
        <Divider />
      </View>
      {renderChoiceFilter('topic')}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  section: { gap: spacing.xs },
});
