import type {
  BlogItem,
  BlogPost,
  Interview,
  InterviewItem,
  NewsArticle,
  NewsItem,
} from '../../../src/services/api/types';
import { createId } from './ids';
import { getRelativeTimestamp } from './timestamps';

export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  return {
    id: createId('interview'),
    title: 'Your first ninety days',
    leaderName: 'Daniel Mensah',
    leaderRole: 'Chief Financial Officer',
    company: 'Halden Capital',
    videoUrl: 'https://media.example.com/interview.mp4',
    durationSec: 420,
    thumbnailUrl: null,
    topics: ['finance'],
    publishedAt: getRelativeTimestamp(-3),
    transcript: [],
    ...overrides,
  };
}

export function buildBlogPost(overrides: Partial<BlogPost> = {}): BlogPost {
  return {
    id: createId('blog'),
    title: 'How I cut my CV to one page',
    authorName: 'Priya Nair',
    category: 'cv-tips',
    readingTimeMin: 4,
    imageUrl: null,
    topics: ['consulting'],
    publishedAt: getRelativeTimestamp(-4),
    body: 'Start with the results.',
    ...overrides,
  };
}

export function buildNewsArticle(overrides: Partial<NewsArticle> = {}): NewsArticle {
  return {
    id: createId('news'),
    headline: 'Graduate hiring rises',
    summary: 'Employers plan larger intakes this year.',
    sourceName: 'Campus Ledger',
    sourceUrl: 'https://news.example.com/hiring',
    imageUrl: null,
    topics: ['finance'],
    publishedAt: getRelativeTimestamp(-1),
    ...overrides,
  };
}

export function buildInterviewItem(overrides: Partial<Interview> = {}): InterviewItem {
  const item = buildInterview(overrides);
  return { itemType: 'interview', itemId: item.id, item };
}

export function buildBlogItem(overrides: Partial<BlogPost> = {}): BlogItem {
  const item = buildBlogPost(overrides);
  return { itemType: 'blog', itemId: item.id, item };
}

export function buildNewsItem(overrides: Partial<NewsArticle> = {}): NewsItem {
  const item = buildNewsArticle(overrides);
  return { itemType: 'news', itemId: item.id, item };
}
