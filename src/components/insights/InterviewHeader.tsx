import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InterviewSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/dateFormatting';
import { formatDuration } from '../../utils/insightFormatting';
import { isLongTitle } from '../../utils/isLongTitle';
import { Avatar, CompanyLogo, Text } from '../ui';
import { Byline, BYLINE_IMAGE_SIZE } from './Byline';
import { TopicBadges } from './TopicBadges';

export const InterviewHeader = memo(function InterviewHeader({
  interview,
}: {
  interview: InterviewSummary;
}): ReactElement {
  const { leaderName, leaderRole, company } = interview;

  return (
    <>
      <View style={styles.titles}>
        <Text variant="captionStrong" color="video">
          Interview · {formatDuration(interview.durationSec)} · {formatCalendarDate(interview.publishedAt)}
        </Text>
        <Text role="heading" variant={isLongTitle(interview.title) ? 'subheading' : 'heading'}>
          {interview.title}
        </Text>
      </View>
      {leaderName === null ? (
        <Byline
          image={<CompanyLogo name={company} size={BYLINE_IMAGE_SIZE} />}
          name={leaderRole}
          detail={company}
        />
      ) : (
        <Byline
          image={<Avatar name={leaderName} size={BYLINE_IMAGE_SIZE} />}
          name={leaderName}
          detail={`${leaderRole}, ${company}`}
        />
      )}
      <TopicBadges topicIds={interview.topics} />
    </>
  );
});

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
