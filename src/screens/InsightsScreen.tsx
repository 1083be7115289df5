import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';

export function InsightsScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Insights" />
    </Screen>
  );
}
