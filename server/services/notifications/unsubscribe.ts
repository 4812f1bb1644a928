import { disableReminderEmails } from '../../models/accounts/users';
import type { RequestContext } from '../context';
import { createNotFoundError } from '../lookups';

export async function unsubscribeUser(
  { database }: RequestContext,
  unsubscribeToken: string,
): Promise<void> {
  if (!(await disableReminderEmails(database, unsubscribeToken))) {
    throw createNotFoundError('Unsubscribe token', unsubscribeToken);
  }
}
