import { database, runTasks } from './server.ts';

/** Runs failed and postponed tasks without waiting for their delay. */
export async function retryTasks() {
  await database.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  return runTasks();
}
