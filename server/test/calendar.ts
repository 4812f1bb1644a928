import ICAL from 'ical.js';

/** Reads the one event of an iCalendar file with a parser that the server does not use. */
export function parseCalendarEvent(content) {
  const calendar = new ICAL.Component(ICAL.parse(content));
  const events = calendar.getAllSubcomponents('vevent');
  if (events.length !== 1) {
    throw new Error(`Expected 1 VEVENT, received ${events.length}`);
  }
  const properties = [
    ...calendar.getAllProperties(),
    ...events[0].getAllProperties(),
  ];
  return Object.fromEntries(
    properties.map((property) => {
      const value = property.getFirstValue();
      return [
        property.name,
        value instanceof ICAL.Time ? value.toJSDate().toISOString() : value,
      ];
    }),
  );
}
