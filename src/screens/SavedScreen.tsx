import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';

export function SavedScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Saved" />
    </Screen>
  );
}
