import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function NewsArticleScreen({ navigation }: RootScreenProps<'NewsArticle'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="News article" onBack={navigation.goBack} />
    </Screen>
  );
}
