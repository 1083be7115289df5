import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { publishBlogPost, publishInterview, publishNewsArticle } from '../support/insights.ts';
import { database } from '../support/server.ts';

const MIGRATION_SQL = readFileSync(
  new URL('../../migrations/0012_insight-abbreviations.sql', import.meta.url),
  'utf8',
);

async function listSearchTerms() {
  return (await database.query('SELECT id, title_terms, all_terms FROM insights ORDER BY id')).rows;
}

/** Leaves the rows as they were stored before the migration. */
async function deleteAbbreviations() {
  await database.query(
    `UPDATE insights
     SET title_terms = ts_delete(title_terms, $1::text[]), all_terms = ts_delete(all_terms, $1::text[])`,
    [['IT', 'US']],
  );
}

it.each(['Careers in IT', 'First line\nU.S. and I.T. pay', 'ＩＴ業界', 'AUDIT it for us'])(
  'gives stored insights that contain %j in any field the search terms of newly published ones',
  async (text) => {
    for (const field of ['title', 'authorName', 'body']) await publishBlogPost({ [field]: text });
    for (const field of ['headline', 'summary', 'sourceName']) await publishNewsArticle({ [field]: text });
    for (const field of ['title', 'leaderName', 'leaderRole', 'company'])
      await publishInterview({ [field]: text });
    await publishInterview({ transcript: [{ startSec: 0, text }] });
    const expectedTerms = await listSearchTerms();
    await deleteAbbreviations();

    await database.query(MIGRATION_SQL);

    expect(await listSearchTerms()).toEqual(expectedTerms);
  },
);
