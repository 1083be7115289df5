import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types.ts';
import { requestAsBackOffice } from './client.ts';
import { clock } from './server.ts';

function buildCommonFields() {
  return { id: randomUUID(), topics: ['finance'], publishedAt: clock.getNow().toISOString() };
}

export function buildInterview(overrides: Partial<Schemas['InterviewInput']> = {}) {
  return {
    ...buildCommonFields(),
    leaderRole: 'Chief Financial Officer',
    company: 'Halden Capital',
    videoUrl: 'https://example.com/interview.mp4',
    durationSec: 300,
    ...overrides,
  };
}

export function buildBlogPost(overrides: Partial<Schemas['BlogPostInput']> = {}) {
  return {
    ...buildCommonFields(),
    title: 'My first week',
    authorName: 'Priya Nair',
    body: 'It went well.',
    category: 'first-job',
    ...overrides,
  };
}

export function buildNewsArticle(overrides: Partial<Schemas['NewsArticleInput']> = {}) {
  return {
    ...buildCommonFields(),
    headline: 'Graduate hiring rises',
    summary: 'Vacancies grew last quarter.',
    sourceName: 'The Ledger',
    sourceUrl: 'https://example.com/article',
    ...overrides,
  };
}

export async function publishInsights<Item>(
  collection: 'interviews' | 'blog-posts' | 'news-articles',
  items: Item[],
) {
  await requestAsBackOffice().put(`/back-office/${collection}`).send({ items }).expect(200);
  return items;
}

export async function publishInterview(overrides?: Partial<Schemas['InterviewInput']>) {
  return (await publishInsights('interviews', [buildInterview(overrides)]))[0];
}

export async function publishBlogPost(overrides?: Partial<Schemas['BlogPostInput']>) {
  return (await publishInsights('blog-posts', [buildBlogPost(overrides)]))[0];
}

export async function publishNewsArticle(overrides?: Partial<Schemas['NewsArticleInput']>) {
  return (await publishInsights('news-articles', [buildNewsArticle(overrides)]))[0];
}

export async function withdrawBlogPost(postId: string) {
  await requestAsBackOffice().delete(`/back-office/blog-posts/${postId}`).expect(204);
}
