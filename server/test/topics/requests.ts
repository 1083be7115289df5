import type { Schemas } from '../../src/api/types.ts';
import { requestAsBackOffice } from '../support/client.ts';

export async function publishTopic(topic: Schemas['Topic']) {
  await requestAsBackOffice()
    .put('/back-office/topics')
    .send({ items: [topic] })
    .expect(200);
}
