import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Profile" />
    </Screen>
  );
}
