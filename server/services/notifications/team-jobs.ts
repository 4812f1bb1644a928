/** One job for each address and each device, so that a retry repeats nothing for the others. */
import type { ServerDependencies } from '../../dependencies';
import type { Job, TeamSubject } from '../../models/notifications/jobs';
import type { TeamRecipient } from '../../models/notifications/recipients';
import { listPushDevices } from './recipients';

export type TeamDelivery = TeamSubject & { recipients: TeamRecipient[] };

export async function createTeamJobs(
  dependencies: ServerDependencies,
  deliveries: TeamDelivery[],
): Promise<Job[]> {
  const pushJobs = await createTeamPushJobs(dependencies, deliveries);
  return [...pushJobs, ...deliveries.flatMap(createTeamEmailJobs)];
}

export function createTeamEmailJobs({
  recipients,
  ...subject
}: TeamDelivery): Job[] {
  return recipients
    .filter(({ emailNotifications }) => emailNotifications)
    .map(({ userId }) => ({
      task: 'send_team_email',
      payload: { userId, ...subject },
    }));
}

export async function createTeamPushJobs(
  dependencies: ServerDependencies,
  deliveries: TeamDelivery[],
): Promise<Job[]> {
  const userIds = deliveries.flatMap(({ recipients }) =>
    recipients.map(({ userId }) => userId),
  );
  const devices = await listPushDevices(dependencies, [...new Set(userIds)]);
  return deliveries.flatMap(({ recipients, ...subject }) =>
    devices
      .filter((device) =>
        recipients.some(({ userId }) => userId === device.userId),
      )
      .map(({ userId, sessionTokenHash }) => ({
        task: 'send_team_push',
        payload: { userId, sessionTokenHash, ...subject },
      })),
  );
}
