import type { ReactElement } from 'react';

import { WebLinkRow } from '../components/settings/WebLinkRow';
import { BackHeader, ContentScrollView, MenuGroup, Screen, Text } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Credits" onBack={navigation.goBack} />
      <ContentScrollView>
        <Text color="textSecondary">GradDeck is built on work that others share freely. Thank you.</Text>
        <MenuGroup title="Places">
          <WebLinkRow
            icon="earth-outline"
            tone="success"
            label="GeoNames"
            description="Place names and coordinates, adapted for our search"
            url="https://www.geonames.org"
          />
          <WebLinkRow
            icon="document-text-outline"
            tone="success"
            label="CC BY 4.0"
            description="The licence for GeoNames data"
            url="https://creativecommons.org/licenses/by/4.0/"
          />
        </MenuGroup>
        <MenuGroup title="Design">
          <WebLinkRow
            icon="happy-outline"
            tone="warning"
            label="Open Peeps"
            description={'Portraits by Pablo Stanley\nCC0'}
            url="https://www.openpeeps.com"
          />
          <WebLinkRow
            icon="text-outline"
            tone="video"
            label="Plus Jakarta Sans"
            description={'Typeface by Tokotype\nSIL Open Font License 1.1'}
            url="https://github.com/tokotype/PlusJakartaSans"
          />
          <WebLinkRow
            icon="shapes-outline"
            label="Ionicons"
            description={'Icons by Ionic\nMIT License'}
            url="https://ionic.io/ionicons"
          />
        </MenuGroup>
      </ContentScrollView>
    </Screen>
  );
}
