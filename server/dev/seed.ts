import type { Queryable } from '../src/database/pool.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createApiClient } from './api-client.ts';
import { loadFixtures } from './fixtures/load-fixtures.ts';
import { seedTestLogins } from './test-logins.ts';

const MAX_BATCH_SIZE = 1000;
/** An empty schema that marks a database as seeded. */
export const MARKER_SCHEMA = 'dev_seed_marker';

async function canSeedDatabase(database: Queryable): Promise<boolean> {
  const { rows } = await database.query<{ canSeed: boolean }>(
    `SELECT to_regnamespace($1) IS NOT NULL
         OR NOT EXISTS (SELECT FROM users UNION ALL SELECT FROM companies UNION ALL SELECT FROM insights)
       AS "canSeed"`,
    [MARKER_SCHEMA],
  );
  return rows[0].canSeed;
}

async function publishFixtures(
  { clock, publicUrl, backOfficeApiKey }: Dependencies,
  apiUrl: string,
): Promise<void> {
  const backOfficeClient = createApiClient(apiUrl, backOfficeApiKey);
  const fixtures = loadFixtures({ now: clock.getNow(), publicUrl });
  const itemsByCollection = {
    companies: fixtures.companies,
    jobs: fixtures.jobs,
    interviews: fixtures.interviews,
    'blog-posts': fixtures.blogPosts,
    'news-articles': fixtures.newsArticles,
  };
  for (const [collection, items] of Object.entries(itemsByCollection)) {
    for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
      const batch = items.slice(index, index + MAX_BATCH_SIZE);
      await backOfficeClient.sendRequest('PUT', `/back-office/${collection}`, { items: batch });
    }
  }
}

/**
 * Publishes the fixtures, dated relative to now, and the test logins through the API at `apiUrl`.
 * Returns false, and changes nothing, when the database has data but no MARKER_SCHEMA.
 */
export async function seedDatabase(dependencies: Dependencies, apiUrl: string): Promise<boolean> {
  if (!(await canSeedDatabase(dependencies.database))) return false;

  await dependencies.database.query(`CREATE SCHEMA IF NOT EXISTS ${MARKER_SCHEMA}`);
  await publishFixtures(dependencies, apiUrl);
  await seedTestLogins(dependencies, apiUrl);
  return true;
}
