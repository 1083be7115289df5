import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';

export function JobsScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Jobs" />
    </Screen>
  );
}
