import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { getTimeAgo } from '../support/clock.ts';
import {
  publishBlogPost,
  publishInterview,
  publishNewsArticle,
  withdrawBlogPost,
} from '../support/insights.ts';

async function getBody(path: string) {
  return (await requestAs(await createAccount()).get(path)).body;
}

it('returns the transcript in time order', async () => {
  await publishInterview({
    id: 'cfo',
    transcript: [
      { startSec: 9, text: 'Second' },
      { startSec: 0, text: 'First' },
    ],
  });

  expect((await getBody('/interviews/cfo')).transcript).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

it("titles an untitled interview with the leader's role and company", async () => {
  await publishInterview({ id: 'founder', leaderRole: 'Founder', company: 'Fernway' });

  expect((await getBody('/interviews/founder')).title).toBe('Founder, Fernway');
});

it("computes a post's reading time from its body", async () => {
  await publishBlogPost({ id: 'long', body: 'word '.repeat(660) });

  expect((await getBody('/blog-posts/long')).readingTimeMin).toBe(3);
});

it('returns the latest version of a republished article', async () => {
  await publishNewsArticle({ id: 'hiring', headline: 'Hiring falls' });
  await publishNewsArticle({ id: 'hiring', headline: 'Hiring rises' });

  expect((await getBody('/news-articles/hiring')).headline).toBe('Hiring rises');
});

it('returns 404 for a withdrawn post', async () => {
  await publishBlogPost({ id: 'old' });
  await withdrawBlogPost('old');

  expect(await getBody('/blog-posts/old')).toMatchObject({ status: 404, code: 'insight_not_found' });
});

it('restores a withdrawn post when it is republished', async () => {
  await publishBlogPost({ id: 'old' });
  await withdrawBlogPost('old');
  await publishBlogPost({ id: 'old' });

  expect((await getBody('/blog-posts/old')).id).toBe('old');
});

it('ranks related items by shared topics', async () => {
  await publishBlogPost({ id: 'subject', topics: ['finance', 'law'] });
  await publishInterview({ id: 'two-topics', topics: ['law', 'finance'], publishedAt: getTimeAgo(DAY_MS) });
  await publishNewsArticle({ id: 'one-topic', topics: ['law'] });
  await publishNewsArticle({ id: 'unrelated', topics: ['design'] });

  expect((await getBody('/insights/blog/subject/related')).items).toMatchObject([
    { itemId: 'two-topics' },
    { itemId: 'one-topic' },
  ]);
});

it('lists each blog category once', async () => {
  for (const category of ['mba', 'cv-tips', 'mba']) await publishBlogPost({ category });

  expect((await getBody('/blog-categories')).items).toEqual(['cv-tips', 'mba']);
});
