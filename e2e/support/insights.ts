import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { components } from '../../src/services/api/schema.generated';
import { getApiUrl } from './apiClient';
import { generateUniqueWord, publishItems } from './backOffice';

type Schemas = components['schemas'];

/** With no topics, this date keeps a test's items behind the fixtures in every other test's lists. */
const OLD_PUBLISHED_AT = '2020-03-02T09:00:00Z';

export async function publishInterview(overrides: Partial<Schemas['InterviewInput']> = {}) {
  const [interview] = await publishItems('interviews', [
    {
      id: randomUUID(),
      title: generateUniqueWord(),
      leaderRole: 'Founder',
      company: 'Fernway',
      videoUrl: `${getApiUrl()}/dev/media/interviews/first-hire.mp4`,
      durationSec: 33,
      topics: [],
      publishedAt: OLD_PUBLISHED_AT,
      ...overrides,
    },
  ]);
  return interview;
}

export async function publishBlogPost(overrides: Partial<Schemas['BlogPostInput']> = {}) {
  const [post] = await publishItems('blog-posts', [
    {
      id: randomUUID(),
      title: generateUniqueWord(),
      authorName: 'Priya Nair',
      body: 'Start with the results.',
      category: 'job-search',
      topics: [],
      publishedAt: OLD_PUBLISHED_AT,
      ...overrides,
    },
  ]);
  return post;
}

export async function publishNewsArticle(overrides: Partial<Schemas['NewsArticleInput']> = {}) {
  const [article] = await publishItems('news-articles', [
    {
      id: randomUUID(),
      headline: generateUniqueWord(),
      summary: '',
      sourceName: 'Campus Ledger',
      sourceUrl: `${getApiUrl()}/dev/publisher/article`,
      topics: [],
      publishedAt: OLD_PUBLISHED_AT,
      ...overrides,
    },
  ]);
  return article;
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function openSegment(page: Page, name: 'All' | 'Interviews' | 'Blog' | 'News') {
  return page.getByRole('tablist', { name: 'Insight types' }).getByRole('tab', { name }).tap();
}

export function openSavedInsights(page: Page) {
  return page.getByRole('tablist', { name: 'Saved lists' }).getByRole('tab', { name: 'Insights' }).tap();
}

export function searchInsights(page: Page, query: string) {
  return page.getByRole('searchbox', { name: 'Search insights' }).fill(query);
}

export function getVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    isPaused: video.paused && !video.ended,
    positionSec: video.currentTime,
    firstPlayedSec: video.played.length > 0 ? video.played.start(0) : -1,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
  }));
}

export function waitForVideoPosition(page: Page, positionSec: number) {
  return expect
    .poll(async () => (await getVideoState(page)).positionSec, { timeout: 30_000 })
    .toBeGreaterThan(positionSec);
}
