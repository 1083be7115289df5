import type { ReactElement } from 'react';

import { GradientPanel } from '../components/insights/GradientPanel';
import { InsightList } from '../components/insights/InsightList';
import { InsightRowSkeleton } from '../components/insights/InsightRowSkeleton';
import { BackHeader, Screen } from '../components/ui';
import { useInsightList } from '../hooks/useInsightList';
import type { RootScreenProps } from '../navigation/types';

export function CvTipsScreen({ navigation }: RootScreenProps<'CvTips'>): ReactElement {
  const postsQuery = useInsightList({ segment: 'blog', category: 'cv-tips' });

  return (
    <Screen>
      <BackHeader title="CV tips" onBack={navigation.goBack} />
      <InsightList
        query={postsQuery}
        contentName="CV tips"
        emptyIcon="document-text"
        skeleton={<InsightRowSkeleton coverPosition="end" />}
        header={
          <GradientPanel
            icon="document-text"
            title="Make your CV stand out"
            message="What worked for students and recent job seekers, in their own words."
          />
        }
      />
    </Screen>
  );
}
