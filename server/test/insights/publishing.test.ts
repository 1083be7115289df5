import { expect, it } from 'vitest';
import { requestAsBackOffice } from '../support/client.ts';
import { buildNewsArticle } from '../support/insights.ts';
import { database } from '../support/server.ts';

function sendArticles(items: object[]) {
  return requestAsBackOffice().put('/back-office/news-articles').send({ items });
}

it.each([
  ['id', 'first'],
  ['id', 'second '],
  ['topics', ['astrology']],
  ['sourceUrl', 'javascript:void(0)'],
  ['publishedAt', '2027-02-30T00:00:00Z'],
])('names the index and field of an invalid %s', async (fieldName, value) => {
  const response = await sendArticles([
    buildNewsArticle({ id: 'first' }),
    buildNewsArticle({ [fieldName]: value }),
  ]);

  expect(response.body).toMatchObject({
    status: 400,
    detail: expect.stringContaining(`items/1/${fieldName}`),
  });
});

it('stores nothing from a batch with an invalid item', async () => {
  await sendArticles([buildNewsArticle(), buildNewsArticle({ topics: ['astrology'] })]).expect(400);

  expect((await database.query('SELECT FROM insights')).rowCount).toBe(0);
});
