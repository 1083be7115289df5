import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import type { AddressedPushMessage } from '../../src/notifications/push-sender.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { backOfficeHeaders } from '../support/server.ts';
import { createUser } from '../support/users.ts';
import { devApp, devDependencies, PREVIEW_ORIGIN } from './dev-app.ts';

const { mailer, pushSender } = devDependencies;

describe('the push relay', () => {
  function buildMessage(token: string): AddressedPushMessage {
    return { token, platform: 'ios', title: 'New jobs', body: '3 new jobs', data: { type: 'job_alert' } };
  }

  it("keeps a token's own messages until its device connects", async () => {
    await pushSender.sendMessage(buildMessage('first-token'));
    await pushSender.sendMessage(buildMessage('second-token'));

    const response = await request(devApp).post('/dev/push/second-token');

    expect(response.body.items).toEqual([buildMessage('second-token')]);
  });

  it('holds a request until a message arrives', async () => {
    const addReceiver = vi.spyOn(pushSender, 'addReceiver');
    const items = request(devApp)
      .post('/dev/push/held-token')
      .then(({ body }) => body.items);
    await vi.waitFor(() => expect(addReceiver).toHaveBeenCalled(), { timeout: 30_000 });

    await pushSender.sendMessage(buildMessage('held-token'));

    expect(await items).toEqual([buildMessage('held-token')]);
  });
});

describe('the printing mailer', () => {
  it("lists a recipient's messages", async () => {
    const message = { to: 'amara@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };
    await mailer.sendMail(message);
    await mailer.sendMail({ ...message, to: 'other@example.com' });

    const response = await request(devApp).get('/dev/mail/amara@example.com').set(backOfficeHeaders);

    expect(response.body.items).toEqual([message]);
  });

  it('returns 401 without the back-office key', async () => {
    const response = await request(devApp).get('/dev/mail/amara@example.com');

    expect(response.status).toBe(401);
  });
});

describe('the back-office stand-in', () => {
  it('unlocks the profile for a different company at each request', async () => {
    const user = await createUser();
    await publishJobs([{ companyId: 'first' }, { companyId: 'second' }]);

    await request(devApp).post('/dev/me/unlock').set(user.authHeaders);
    await request(devApp).post('/dev/me/unlock').set(user.authHeaders);

    const response = await request(devApp).get('/unlocks').set(user.authHeaders);
    expect(response.body.items).toHaveLength(2);
  });

  it('closes a saved job by moving its deadline', async () => {
    const user = await createUser();
    const job = await publishJob();
    await request(devApp).put(`/favourites/${job.id}`).set(user.authHeaders);

    await request(devApp).post('/dev/me/expire-saved-job').set(user.authHeaders);

    const response = await request(devApp).get(`/jobs/${job.id}`).set(user.authHeaders);
    expect(response.body).toMatchObject({ status: 'closed', deadline: '2027-01-08' });
  });
});

describe('cross-origin access', () => {
  it.each([
    [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['http://localhost:9999', undefined],
  ])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
    const response = await request(devApp).get('/health').set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expected);
  });

  it('omits the resource policy from video responses', async () => {
    const response = await request(devApp).get('/media/video-cv/unknown');

    expect(response.headers).not.toHaveProperty('cross-origin-resource-policy');
  });
});
