import type { TaskList } from 'graphile-worker';
import { enqueueTask } from '../database/task-queue.ts';
import { runInTransaction } from '../database/transaction.ts';
import { lockCatalogue } from '../jobs/publishing-repository.ts';
import { countArrivedJobs } from '../jobs/search/service.ts';
import { enqueuePushMessage } from '../notifications/service.ts';
import { claimDueAlerts, listAlertTimeZones, listDueUsers } from './daily-message-repository.ts';
import { buildDailyMessage, getMessageDate, MAX_NEW_JOB_COUNT, type AlertMatch } from './daily-message.ts';
import type { JobAlertDependencies } from './service.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      schedule_job_alert_checks: object;
      check_job_alerts: { userId: string; messageDate: string };
    }
  }
}

export function createJobAlertTasks({ database, clock, gazetteer }: JobAlertDependencies): TaskList {
  async function scheduleJobAlertChecks(): Promise<void> {
    const timeZones = await listAlertTimeZones(database);
    const messageDates = timeZones.map((timeZone) => ({
      timeZone,
      messageDate: getMessageDate(clock.getNow(), timeZone),
    }));
    for (const dueUser of await listDueUsers(database, messageDates)) {
      await enqueueTask(database, 'check_job_alerts', dueUser, {
        jobKey: `check_job_alerts:${dueUser.userId}`,
      });
    }
  }

  // The claim and the message commit together, so a retry or a second instance sends nothing twice.
  async function checkJobAlerts({
    userId,
    messageDate,
  }: GraphileWorker.Tasks['check_job_alerts']): Promise<void> {
    const now = clock.getNow();
    // A batch takes its arrival time before it commits. Acquiring its lock waits for that commit.
    await lockCatalogue(database);
    await runInTransaction(database, async (transaction) => {
      const matches: AlertMatch[] = [];
      for (const { search, arrivedAfter } of await claimDueAlerts(transaction, userId, messageDate, now)) {
        const range = { arrivedAfter, arrivedUntil: now, limit: MAX_NEW_JOB_COUNT };
        const newJobCount = await countArrivedJobs(
          { database: transaction, clock, gazetteer },
          userId,
          search,
          range,
        );
        if (newJobCount > 0) matches.push({ search, newJobCount });
      }
      if (matches.length === 0) return;
      await enqueuePushMessage(transaction, userId, {
        ...buildDailyMessage(matches),
        data: { type: 'job_alert' },
      });
    });
  }

  return { schedule_job_alert_checks: scheduleJobAlertChecks, check_job_alerts: checkJobAlerts };
}
