import type { Schemas } from '../api/types.ts';
import { splitWords } from '../text/split-words.ts';

const WORDS_PER_MINUTE = 220;

type CommonFields = Pick<Schemas['InsightItem']['item'], 'id' | 'topics' | 'publishedAt'>;

/** One row of `insights`, before its text is converted to search terms. */
export interface InsightRecord {
  itemType: Schemas['InsightType'];
  summaryFields: Schemas['InsightItem']['item'];
  detailFields: object;
  titleText: string;
  otherText: string;
}

export function createCategorySlug(category: string): string {
  return splitWords(category).join('-');
}

function normaliseCommonFields(input: CommonFields): CommonFields {
  return {
    id: input.id,
    topics: [...new Set(input.topics)],
    publishedAt: new Date(input.publishedAt).toISOString(),
  };
}

export function buildInterviewRecord(interview: Schemas['InterviewInput']): InsightRecord {
  const { leaderName = null, leaderRole, company, videoUrl, durationSec, thumbnailUrl = null } = interview;
  const title = interview.title ?? `${leaderRole}, ${company}`;
  const transcript = (interview.transcript ?? [])
    .map(({ startSec, text }) => ({ startSec, text }))
    .sort((left, right) => left.startSec - right.startSec);
  return {
    itemType: 'interview',
    summaryFields: {
      ...normaliseCommonFields(interview),
      title,
      leaderName,
      leaderRole,
      company,
      videoUrl,
      durationSec,
      thumbnailUrl,
    },
    detailFields: { transcript },
    titleText: title,
    otherText: [leaderName, leaderRole, company, ...transcript.map((line) => line.text)].join(' '),
  };
}

export function buildBlogPostRecord(post: Schemas['BlogPostInput']): InsightRecord {
  const { title, authorName, body, imageUrl = null } = post;
  const category = createCategorySlug(post.category);
  const readingTimeMin = Math.max(1, Math.round(splitWords(body).length / WORDS_PER_MINUTE));
  return {
    itemType: 'blog',
    summaryFields: { ...normaliseCommonFields(post), title, authorName, category, readingTimeMin, imageUrl },
    detailFields: { body },
    titleText: title,
    otherText: `${authorName} ${category} ${body}`,
  };
}

export function buildNewsArticleRecord(article: Schemas['NewsArticleInput']): InsightRecord {
  const { headline, summary, sourceName, sourceUrl, imageUrl = null } = article;
  return {
    itemType: 'news',
    summaryFields: { ...normaliseCommonFields(article), headline, summary, sourceName, sourceUrl, imageUrl },
    detailFields: {},
    titleText: headline,
    otherText: `${sourceName} ${summary}`,
  };
}
