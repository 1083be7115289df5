import type { ReactElement } from 'react';

import type { JobFilters } from '../../hooks/useJobSearch';
import { useTopics } from '../../hooks/useTopics';
import { QueryNotice } from '../query';
import { Chip, ChipGroup, RadioCardGroup, type RadioOption } from '../ui';
import { type ChoiceFilterName, FILTER_TITLES, getFilterOptions } from './jobFilters';

const ANY_VALUE = '';

const ANY_LABELS: Record<ChoiceFilterName, string> = {
  kind: 'Any type',
  topic: 'Any topic',
  postedWithin: 'Any time',
  workMode: 'Any mode',
};

interface ChoiceFilterProps {
  name: ChoiceFilterName;
  layout: 'cards' | 'chips';
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function ChoiceFilter({ name, layout, filters, onChange }: ChoiceFilterProps): ReactElement {
  const topicsQuery = useTopics();
  const selectedValue = filters[name] ?? ANY_VALUE;
  const options: RadioOption<string>[] = [
    { value: ANY_VALUE, label: ANY_LABELS[name], icon: 'apps-outline' },
    ...getFilterOptions(name, topicsQuery.data ?? []),
  ];

  function selectValue(value: string): void {
    onChange({ ...filters, [name]: value === ANY_VALUE ? undefined : value });
  }

  if (layout === 'cards') {
    return (
      <RadioCardGroup
        label={FILTER_TITLES[name]}
        options={options}
        value={selectedValue}
        onChange={selectValue}
      />
    );
  }

  return (
    <>
      {name === 'topic' && !topicsQuery.data && <QueryNotice query={topicsQuery} contentName="topics" />}
      <ChipGroup role="radiogroup" label={FILTER_TITLES[name]}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={name === 'topic' ? icon : undefined}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
