import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { publishBlogPost, publishInterview, withdrawBlogPost } from '../support/insights.ts';
import { clock } from '../support/server.ts';

async function saveBlogPost() {
  const client = requestAs(await createAccount());
  const post = await publishBlogPost();
  await client.put(`/saved-insights/blog/${post.id}`).expect(200);
  return { client, post };
}

it('lists saved insights newest first', async () => {
  const { client } = await saveBlogPost();
  const interview = await publishInterview();
  clock.advance(HOUR_MS);

  await client.put(`/saved-insights/interview/${interview.id}`);

  expect((await client.get('/saved-insights')).body.items).toMatchObject([
    { itemType: 'interview' },
    { itemType: 'blog' },
  ]);
});

it('removes a saved insight', async () => {
  const { client, post } = await saveBlogPost();

  await client.delete(`/saved-insights/blog/${post.id}`);

  expect((await client.get('/saved-insights')).body.items).toEqual([]);
});

it('marks a saved insight that was withdrawn', async () => {
  const { client, post } = await saveBlogPost();

  await withdrawBlogPost(post.id);

  expect((await client.get('/saved-insights')).body.items).toMatchObject([{ isWithdrawn: true }]);
});

it('returns 404 when saving an unknown insight', async () => {
  const response = await requestAs(await createAccount()).put('/saved-insights/news/unknown');

  expect(response.body).toMatchObject({ status: 404, code: 'insight_not_found' });
});
