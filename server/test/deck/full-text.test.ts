import { beforeEach, expect, it } from 'vitest';
import { getCard, getDeck, listFeedItems, setCardStates } from '../support/deck.ts';
import { publishBlogPost, withdrawBlogPost } from '../support/insights.ts';
import { publishJob } from '../support/jobs.ts';
import { createUser, type TestUser } from '../support/users.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createUser();
  await publishJob({ title: 'Risk Analyst', description: 'Model credit risk.' });
  await publishBlogPost({ id: 'post', title: 'My first week', body: 'It went well.' });
});

it("gives cards a job's description and a blog post's body", async () => {
  expect((await getDeck(user)).cards).toMatchObject([
    { item: { title: 'Risk Analyst', description: 'Model credit risk.' } },
    { item: { title: 'My first week', body: 'It went well.' } },
  ]);
});

it('omits the body of a withdrawn post from its swiped card', async () => {
  await setCardStates(user, 'post', 'saved');

  await withdrawBlogPost('post');

  expect((await getCard(user, 'post')).item).not.toHaveProperty('body');
});

it('keeps the feed to summaries', async () => {
  const [job, post] = await listFeedItems(user);

  expect(job.item).not.toHaveProperty('description');
  expect(post.item).not.toHaveProperty('body');
});
