import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { spacing, type ThemeMode } from '../../theme';
import { MenuGroup, type Segment, SegmentedControl } from '../ui';

const SEGMENTS: Segment<ThemeMode>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function AppearanceSetting(): ReactElement {
  const [appearance, setAppearance] = useSetting('appearance');

  return (
    <MenuGroup title="Appearance">
      <SegmentedControl
        label="Appearance"
        segments={SEGMENTS}
        value={appearance}
        style={styles.control}
        onChange={setAppearance}
      />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: spacing.md },
});
