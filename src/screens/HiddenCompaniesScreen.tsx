import type { ReactElement } from 'react';

import { HiddenCompanyRow } from '../components/hidden-companies/HiddenCompanyRow';
import { QueryList } from '../components/query';
import { BackHeader, EmptyState, RowListSkeleton, Screen, Text } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { useListHiddenCompaniesQuery } from '../store/api/companyEndpoints';

export function HiddenCompaniesScreen({ navigation }: RootScreenProps<'HiddenCompanies'>): ReactElement {
  const companiesQuery = useListHiddenCompaniesQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen>
      <BackHeader title="Hidden companies" onBack={navigation.goBack} />
      <QueryList
        testID="hidden-company-list"
        query={companiesQuery}
        contentName="your hidden companies"
        offlineMessage="Offline. Reconnect to unhide a company."
        skeleton={<RowListSkeleton label="Loading companies" />}
        header={
          companiesQuery.data?.length ? (
            <Text variant="caption" color="textSecondary">
              You don’t see their jobs, and they can’t see or unlock your profile.
            </Text>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="eye-off"
            secondaryIcon="business"
            title="No hidden companies"
            message="Hide a company from the menu on any of its jobs, and it can’t see your profile."
            action={{ label: 'Browse jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
          />
        }
        keyExtractor={({ companyId }) => companyId}
        renderItem={(company) => <HiddenCompanyRow {...company} />}
      />
    </Screen>
  );
}
