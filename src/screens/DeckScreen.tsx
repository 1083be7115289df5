import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';

export function DeckScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Deck" />
    </Screen>
  );
}
