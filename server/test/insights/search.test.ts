import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { getTimeAgo } from '../support/clock.ts';
import {
  buildBlogPost,
  publishBlogPost,
  publishInsights,
  publishInterview,
  publishNewsArticle,
  withdrawBlogPost,
} from '../support/insights.ts';
import { publishJob } from '../support/jobs.ts';

/** Returns the IDs on every page. */
async function searchIds(query: Record<string, string>) {
  const client = requestAs(await createAccount());
  const ids: string[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Schemas['InsightPage'] = (
      await client
        .get('/insights')
        .query({ ...query, cursor })
        .expect(200)
    ).body;
    ids.push(...page.items.map((item) => item.itemId));
    cursor = page.nextCursor;
  }
  return ids;
}

describe('listing', () => {
  it('orders all three types newest first', async () => {
    await publishBlogPost({ id: 'oldest', publishedAt: getTimeAgo(DAY_MS) });
    await publishInterview({ id: 'newest' });
    await publishNewsArticle({ id: 'middle', publishedAt: getTimeAgo(HOUR_MS) });

    expect(await searchIds({ segment: '', q: '' })).toEqual(['newest', 'middle', 'oldest']);
  });

  it('narrows to a segment', async () => {
    await publishBlogPost();
    await publishInterview({ id: 'interview' });

    expect(await searchIds({ segment: 'interviews' })).toEqual(['interview']);
  });

  it('narrows to a category, however the back office spelled it', async () => {
    await publishBlogPost({ id: 'tips', category: ' CV Tips' });
    await publishBlogPost({ category: 'first-job' });

    expect(await searchIds({ category: 'cv-tips' })).toEqual(['tips']);
  });

  it('omits a withdrawn item', async () => {
    const post = await publishBlogPost();

    await withdrawBlogPost(post.id);

    expect(await searchIds({})).toEqual([]);
  });
});

describe('searching', () => {
  it.each([
    ['negotiation', 'Negotiating your first offer'],
    ['negotia', 'Negotiating your first offer'],
    ['how to negotiate an offer', 'Negotiating your first offer'],
    ['  RESUME ', 'A one-page résumé'],
    ['CVs', 'Fix your CV'],
    ['C++', 'Learning C++ at work'],
    ['面接', '最終面接のコツ'],
  ])('finds "%s" in "%s"', async (q, title) => {
    await publishBlogPost({ id: 'match', title });
    await publishBlogPost({ title: 'A year abroad in Chile' });

    expect(await searchIds({ q })).toEqual(['match']);
  });

  it.each(['%', "' & !(", '\\', 'first zebra'])('finds nothing for "%s"', async (q) => {
    await publishBlogPost({ title: 'My first week' });

    expect(await searchIds({ q })).toEqual([]);
  });

  it.each([
    ['IT', 'Starting out in IT', 'Make it count in Italy'],
    ['it', 'Starting out in I.T.', 'Make it count in Italy'],
    ['IT careers', 'Five careers in IT', 'Is it time for a career change?'],
    ['it support', 'A year in IT support', 'It helps to have support'],
    ['careers in it', 'Five IT careers', 'Is it time for a career change?'],
    ['best it jobs', 'The best jobs in IT', 'The best jobs, and why it matters'],
    ['how to learn IT at work', 'Learning IT at work', 'Learn it at work'],
    ['US visa', 'Getting a U.S. visa', 'Tell us about your visa'],
    ['working in the us', 'Working in the US', 'Come and work with us'],
  ])('reads "%s" as an abbreviation, which finds "%s" and not "%s"', async (q, title, otherTitle) => {
    await publishBlogPost({ id: 'match', title });
    await publishBlogPost({ title: otherTitle });

    expect(await searchIds({ q })).toEqual(['match']);
  });

  it.each([
    ['make it count', 'Make it count'],
    ['MAKE IT COUNT', 'Make it count'],
    ['make it count', 'MAKE IT COUNT'],
    ['it pays to negotiate', 'It pays to negotiate'],
    ['is it worth doing an MBA', 'What an MBA is worth'],
    ['tell us about yourself', 'Tell us about yourself'],
  ])('reads a pronoun in "%s", which finds "%s"', async (q, title) => {
    await publishBlogPost({ id: 'match', title });

    expect(await searchIds({ q })).toEqual(['match']);
  });

  it('puts an abbreviation in a title before one in a newer body', async () => {
    await publishBlogPost({ id: 'title', title: 'My year in IT', publishedAt: getTimeAgo(DAY_MS) });
    await publishBlogPost({ id: 'body', title: 'Was it worthwhile?', body: 'I joined the IT team.' });

    expect(await searchIds({ q: 'IT' })).toEqual(['title', 'body']);
  });

  it('searches interview transcripts', async () => {
    await publishInterview({ id: 'match', transcript: [{ startSec: 0, text: 'I negotiated my salary.' }] });

    expect(await searchIds({ q: 'negotiation' })).toEqual(['match']);
  });

  it('does not return jobs', async () => {
    await publishJob({ title: 'Negotiation Analyst' });

    expect(await searchIds({ q: 'negotiation' })).toEqual([]);
  });

  it.each([5, 20, 25])(
    'puts %i title matches before newer body matches across pages',
    async (titleMatchCount) => {
      const titleMatches = Array.from({ length: titleMatchCount }, (_, index) =>
        buildBlogPost({ title: 'Salary', publishedAt: getTimeAgo((index + 2) * DAY_MS) }),
      );
      const bodyMatches = Array.from({ length: 25 }, (_, index) =>
        buildBlogPost({ body: 'Salaries', publishedAt: getTimeAgo(index * HOUR_MS) }),
      );
      const posts = await publishInsights('blog-posts', [...titleMatches, ...bodyMatches]);

      expect(await searchIds({ q: 'salary' })).toEqual(posts.map((post) => post.id));
    },
  );
});
