import { requestAs, requestAsBackOffice } from '../support/client.ts';
import { requestResetLink, submitSignIn } from '../support/hosted-flow.ts';
import { publishBlogPost } from '../support/insights.ts';
import { publishJobs } from '../support/jobs.ts';
import { database } from '../support/server.ts';
import { createUser } from '../support/users.ts';

export async function listUserTables() {
  const { rows } = await database.query<{ name: string }>(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'user_id'`,
  );
  return rows.map((row) => row.name);
}

/** Creates a user who has a stored file, and a row in every table that has a user_id column. */
export async function createUserWithAllData() {
  const user = await createUser();
  const client = requestAs(user);
  const [job] = await publishJobs([
    { title: 'Risk Analyst', companyId: 'northbank' },
    { companyId: 'employer' },
  ]);
  const post = await publishBlogPost();

  const { body: deck } = await client.get('/deck').expect(200);
  await client.post(`/deck/${deck.cards[0].id}/state`).send({ state: 'opened' });
  await client.put(`/favourites/${job.id}`);
  await client.put(`/saved-insights/blog/${post.id}`);
  await client.put(`/applications/${job.id}`).send({ stage: 'applied', note: 'Ask about rotations' });
  await client.put(`/jobs/${job.id}/report`).send({ reason: 'closed' });
  await client.put('/hidden-companies/employer');
  await client.post('/job-alerts').send({ search: { q: 'analyst' } });
  await client.put('/me/push-token').send({ token: `push-token-${user.id}`, platform: 'ios' });
  await client
    .put('/me/notification-preferences')
    .send({ isUnlockAlertEnabled: true, isJobAlertEnabled: false });
  const { body: upload } = await client.post('/video-cv').send({ sizeBytes: 100, durationSec: 10 });
  await client
    .put(`/video-cv/${upload.id}/chunk`)
    .type('application/octet-stream')
    .set('Upload-Offset', '0')
    .send(Buffer.alloc(50));
  await requestAsBackOffice().post('/back-office/unlocks').send({ userId: user.id, companyId: 'northbank' });
  await submitSignIn({ email: user.email });
  await requestResetLink(user.email);
  return user;
}
