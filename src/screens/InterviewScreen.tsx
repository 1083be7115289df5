import type { ReactElement } from 'react';

import { InsightDetailLayout } from '../components/insights/InsightDetailLayout';
import { InterviewPlayer } from '../components/insights/InterviewPlayer';
import { QueryNotice } from '../components/query';
import { useInterview } from '../hooks/useInterview';
import { useIsOnline } from '../hooks/useIsOnline';
import type { RootScreenProps } from '../navigation/types';

export function InterviewScreen({ route }: RootScreenProps<'Interview'>): ReactElement {
  const { interviewId, summary, shouldAutoplay } = route.params;
  const isOnline = useIsOnline();
  const interviewQuery = useInterview(interviewId);
  const insightKey = { itemType: 'interview', itemId: interviewId } as const;
  const item = interviewQuery.data ?? summary;

  return (
    <InsightDetailLayout
      insightKey={insightKey}
      query={{ ...interviewQuery, data: item && { ...insightKey, item } }}
    >
      {(insight) => (
        <InterviewPlayer
          insight={insight}
          transcript={interviewQuery.data?.transcript}
          shouldAutoplay={shouldAutoplay}
          // The video has its own offline state.
          notice={isOnline && <QueryNotice query={interviewQuery} contentName="this interview" />}
        />
      )}
    </InsightDetailLayout>
  );
}
