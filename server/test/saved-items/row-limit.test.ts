import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { buildBlogPost, publishInsights } from '../support/insights.ts';
import { publishJobs } from '../support/jobs.ts';
import { database } from '../support/server.ts';

const STORED_IDS = Array.from({ length: 500 }, (_value, index) => `stored-${index}`);
const PUBLISHED_IDS = [...STORED_IDS, 'new'];

/** `insertSql` takes the user's ID as $1 and STORED_IDS as $2. */
async function createClientAtLimit(insertSql: string) {
  const account = await createAccount();
  await database.query(insertSql, [account.id, STORED_IDS]);
  return requestAs(account);
}

it('rejects a 501st saved insight', async () => {
  await publishInsights(
    'blog-posts',
    PUBLISHED_IDS.map((id) => buildBlogPost({ id })),
  );
  const client = await createClientAtLimit(
    `INSERT INTO saved_insights (user_id, item_type, item_id, created_at)
     SELECT $1, 'blog', unnest($2::text[]), now()`,
  );

  const response = await client.put('/saved-insights/blog/new');

  expect(response.body).toMatchObject({ status: 409, code: 'saved_insight_limit_reached' });
});

it('rejects a 501st application', async () => {
  await publishJobs(PUBLISHED_IDS.map((id) => ({ id })));
  const client = await createClientAtLimit(
    `INSERT INTO applications (user_id, job_id, stage, note, stage_changes, updated_at)
     SELECT $1, unnest($2::text[]), 'applied', '', '[]', now()`,
  );

  const response = await client.put('/applications/new').send({ stage: 'applied' });

  expect(response.body).toMatchObject({ status: 409, code: 'application_limit_reached' });
});

it('rejects a 501st hidden company', async () => {
  await publishJobs(PUBLISHED_IDS.map((companyId) => ({ companyId })));
  const client = await createClientAtLimit(
    'INSERT INTO hidden_companies (user_id, company_id, created_at) SELECT $1, unnest($2::text[]), now()',
  );

  const response = await client.put('/hidden-companies/new');

  expect(response.body).toMatchObject({ status: 409, code: 'hidden_company_limit_reached' });
});
