import request from 'supertest';
import { expect, it } from 'vitest';
import { publishNewsArticle } from '../support/insights.ts';
import { publishJob } from '../support/jobs.ts';
import { devApp } from './dev-app.ts';

it("shows the job's title as text on the employer page", async () => {
  const job = await publishJob({ title: '<New Graduate> R&D Analyst' });

  const response = await request(devApp).get(`/dev/employer/${job.id}`);

  expect(response.text).toContain('<h1>&lt;New Graduate&gt; R&amp;D Analyst</h1>');
});

it('names the attached CV on the confirmation page', async () => {
  const job = await publishJob();

  const response = await request(devApp)
    .post(`/dev/employer/${job.id}`)
    .attach('cv', Buffer.from('%PDF'), 'amara-cv.pdf');

  expect(response.text).toContain('amara-cv.pdf');
});

it('returns 404 for the employer page of an unknown job', async () => {
  const response = await request(devApp).get('/dev/employer/unknown');

  expect(response.status).toBe(404);
});

it("shows the article's headline on the publisher page", async () => {
  const article = await publishNewsArticle({ headline: 'Graduate pay rises' });

  const response = await request(devApp).get(`/dev/publisher/${article.id}`);

  expect(response.text).toContain('<h1>Graduate pay rises</h1>');
});
