import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { BUILD_BATCH_SIZE, PURGE_BATCH_SIZE } from '../../src/deck/tasks.ts';
import { getDeck, listDeckItemIds, publishContent, setCardStates } from '../support/deck.ts';
import { clock, database, runScheduledTask } from '../support/server.ts';
import { createUser } from '../support/users.ts';

beforeEach(() => publishContent({ news: 2 }));

async function createActiveUser(timeZone = 'UTC') {
  const user = await createUser({ timeZone });
  await getDeck(user);
  return user;
}

async function listCardIds(date: string) {
  const { rows } = await database.query('SELECT id FROM deck_cards WHERE date = $1 ORDER BY position', [
    date,
  ]);
  return rows.map((row) => row.id);
}

async function runMidnightTask() {
  expect(await runScheduledTask('schedule_deck_builds')).toEqual([]);
}

describe('schedule_deck_builds', () => {
  it.each([
    ['Pacific/Kiritimati', '2027-01-12', '2027-01-11T10:00:00Z'],
    ['Asia/Kathmandu', '2027-01-12', '2027-01-11T18:15:00Z'],
    ['America/Los_Angeles', '2027-01-12', '2027-01-12T08:00:00Z'],
    // The ends of a 23-hour day and of a 25-hour day.
    ['Europe/London', '2027-03-29', '2027-03-28T23:00:00Z'],
    ['Europe/London', '2027-11-01', '2027-11-01T00:00:00Z'],
    // Daylight saving skips 00:00 on this date.
    ['America/Havana', '2027-03-14', '2027-03-14T05:00:00Z'],
  ])('builds the deck of %s for %s at %s and no earlier', async (timeZone, date, midnight) => {
    clock.setNow(new Date(Date.parse(midnight) - 15 * MINUTE_MS));
    await createActiveUser(timeZone);
    await runMidnightTask();
    const earlyCardIds = await listCardIds(date);

    clock.setNow(midnight);
    await runMidnightTask();

    expect([earlyCardIds.length, (await listCardIds(date)).length]).toEqual([0, 2]);
  });

  it('builds the deck that a second run and a request then keep', async () => {
    const user = await createActiveUser();
    clock.advance(DAY_MS);
    await runMidnightTask();
    const cardIds = await listCardIds('2027-01-11');

    await runMidnightTask();

    expect((await getDeck(user)).cards.map((card) => card.id)).toEqual(cardIds);
  });

  it('stops 30 days after the last request, although it built decks since', async () => {
    await createActiveUser();

    clock.advance(30 * DAY_MS);
    await runMidnightTask();
    clock.advance(DAY_MS);
    await runMidnightTask();

    expect([(await listCardIds('2027-02-09')).length, (await listCardIds('2027-02-10')).length]).toEqual([
      2, 0,
    ]);
  });

  it('continues beyond one batch of users', async () => {
    const userCount = BUILD_BATCH_SIZE + 1;
    for (let index = 0; index < userCount; index += 1) await createActiveUser();
    clock.advance(DAY_MS);

    await runMidnightTask();

    expect(await listCardIds('2027-01-11')).toHaveLength(2 * userCount);
  });

  it("builds other users' decks when one build fails", async () => {
    const users = [await createActiveUser(), await createActiveUser()];
    const [firstUserId] = users.map((user) => user.id).sort();
    // The API rejects a profile without topics, and a build fails on one.
    await database.query(`UPDATE profiles SET topics = '{}' WHERE user_id = $1`, [firstUserId]);
    clock.advance(DAY_MS);

    await runMidnightTask();

    expect(await listCardIds('2027-01-11')).toHaveLength(2);
  });
});

describe('purge_old_decks', () => {
  it.each([
    [35, 2],
    [36, 0],
  ])('after %i days leaves %i cards', async (elapsedDays, expectedCount) => {
    await createActiveUser();
    clock.advance(elapsedDays * DAY_MS);

    await runScheduledTask('purge_old_decks');

    expect(await listCardIds('2027-01-10')).toHaveLength(expectedCount);
  });

  it('continues beyond one batch of decks', async () => {
    const user = await createUser();
    await database.query(
      `INSERT INTO decks (user_id, date) SELECT $1, date '2026-01-01' - generate_series(0, $2::int)`,
      [user.id, PURGE_BATCH_SIZE],
    );

    await runScheduledTask('purge_old_decks');

    expect((await database.query('SELECT FROM decks')).rowCount).toBe(0);
  });

  it('keeps the record of opened items', async () => {
    const user = await createUser();
    await setCardStates(user, 'news-0', 'opened');
    clock.advance(90 * DAY_MS);

    await runScheduledTask('purge_old_decks');

    expect(await listDeckItemIds(user)).toEqual(['news-1', 'news-0']);
  });
});
