/** iOS subscribes to a webcal URL, but would import an https one only once. */
export function getWebcalUrl(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, 'webcal:');
}

/** Google Calendar's site offers to add the feed in `cid`, and refuses an https URL there. */
export function getGoogleCalendarUrl(feedUrl: string): string {
  const cid = encodeURIComponent(getWebcalUrl(feedUrl));
  return `https://calendar.google.com/calendar/r?cid=${cid}`;
}
