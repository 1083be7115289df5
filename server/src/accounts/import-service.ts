import { isSupportedPasswordHash, SUPPORTED_HASH_DESCRIPTION } from '../auth/passwords.ts';
import { revokeUserAccess } from '../auth/session-repository.ts';
import { assertUniqueValues, createItemError } from '../back-office/batch-validation.ts';
import { runInTransaction } from '../database/transaction.ts';
import { emailSchema } from './credential-schemas.ts';
import {
  findConflictingAuthSubject,
  findDeletedAuthSubjects,
  insertOrLinkUsers,
  lockImportedAccounts,
  replaceOutdatedPasswords,
  updateChangedEmails,
  type ImportedAccount,
} from './import-repository.ts';
import type { AccountDependencies } from './service.ts';

function parseAccount(item: ImportedAccount, index: number): ImportedAccount {
  const { data: email } = emailSchema.safeParse(item.email);
  if (!email) throw createItemError(index, 'email', 'must be an e-mail address');
  if (!isSupportedPasswordHash(item.passwordHash)) {
    throw createItemError(index, 'passwordHash', `must be ${SUPPORTED_HASH_DESCRIPTION}`);
  }
  return { ...item, email };
}

export async function importAccounts(
  { database, clock }: AccountDependencies,
  items: ImportedAccount[],
): Promise<void> {
  const accounts = items.map(parseAccount);
  assertUniqueValues(accounts, 'authSubject');
  assertUniqueValues(accounts, 'email');
  const authSubjects = accounts.map((account) => account.authSubject);
  const now = clock.getNow();

  await runInTransaction(database, async (transaction) => {
    await lockImportedAccounts(transaction, authSubjects);
    const deletedAuthSubjects = await findDeletedAuthSubjects(transaction, authSubjects);
    const activeAccounts = accounts.filter((account) => !deletedAuthSubjects.has(account.authSubject));

    await updateChangedEmails(transaction, activeAccounts);
    await insertOrLinkUsers(transaction, activeAccounts, now);
    const conflictingAuthSubject = await findConflictingAuthSubject(transaction, activeAccounts);
    if (conflictingAuthSubject) {
      throw createItemError(
        authSubjects.indexOf(conflictingAuthSubject),
        'email',
        'belongs to another account',
      );
    }
    for (const userId of await replaceOutdatedPasswords(transaction, activeAccounts, now)) {
      await revokeUserAccess(transaction, userId);
    }
  });
}
