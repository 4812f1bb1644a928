import { readBody } from './client';

/** Turns on the calendar feed of `member`, and returns the path of its URL. */
export async function createFeedPath(member) {
  const { url } = await readBody(member.post('/calendar-feed'));
  return new URL(url).pathname;
}
