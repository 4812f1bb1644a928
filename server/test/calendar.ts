import ICAL from 'ical.js';

function readProperties(component) {
  return Object.fromEntries(
    component.getAllProperties().map((property) => {
      const value = property.getFirstValue();
      return [
        property.name,
        value instanceof ICAL.Time ? value.toJSDate().toISOString() : value,
      ];
    }),
  );
}

/** Reads an iCalendar file with a parser that the server does not use. */
export function parseCalendar(content) {
  const calendar = new ICAL.Component(ICAL.parse(content));
  return {
    properties: readProperties(calendar),
    events: calendar.getAllSubcomponents('vevent').map(readProperties),
  };
}

/** Returns the properties of a file's one event, with those of its calendar. */
export function parseCalendarEvent(content) {
  const { properties, events } = parseCalendar(content);
  if (events.length !== 1) {
    throw new Error(`Expected 1 VEVENT, received ${events.length}`);
  }
  return { ...properties, ...events[0] };
}
