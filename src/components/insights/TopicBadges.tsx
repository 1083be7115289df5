import type { ReactElement } from 'react';

import { useTopics } from '../../hooks/useTopics';
import { Badge, BadgeRow } from '../ui';

export function TopicBadges({ topicIds }: { topicIds: string[] }): ReactElement | null {
  const topics = useTopics().data?.filter(({ id }) => topicIds.includes(id));

  if (!topics?.length) return null;
  return (
    <BadgeRow>
      {topics.map(({ id, name }) => (
        <Badge key={id} label={name} />
      ))}
    </BadgeRow>
  );
}
