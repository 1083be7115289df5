import type { TaskList } from 'graphile-worker';
import { deleteExpiredCredentials } from '../auth/session-repository.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredRateLimits } from '../rate-limits/limiter.ts';
import type { EmailPurpose } from './email-token-repository.ts';
import { sendAccountEmail, type EmailDependencies } from './emails.ts';
import { deleteUser } from './repository.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_account_email: { userId: string; purpose: EmailPurpose };
      delete_user_data: { userId: string };
      purge_expired_credentials: object;
    }
  }
}

export function createAccountTasks(
  dependencies: EmailDependencies & Pick<Dependencies, 'videoStorage'>,
): TaskList {
  const { database, clock, videoStorage } = dependencies;
  return {
    send_account_email: ({ userId, purpose }) => sendAccountEmail(dependencies, userId, purpose),

    async delete_user_data({ userId }) {
      // Rows go first: a video task that writes a file after this finds no row, and removes the file.
      await deleteUser(database, userId);
      await videoStorage.deleteUserFiles(userId);
    },

    async purge_expired_credentials() {
      await deleteExpiredCredentials(database, clock.getNow());
      await deleteExpiredRateLimits(database, clock.getNow());
    },
  };
}
