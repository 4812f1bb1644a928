import { listWeekdays, type StartTime } from '@dayline/core';

/** The start times that differ only in their weekday, which the editor shows as one row. */
export interface ClassTime {
  staffId: string;
  startMin: number;
  weekdays: number[];
}

/** Groups `startTimes`, ordered by their first day of the week and then by time. */
export function listClassTimes(
  startTimes: StartTime[],
  firstWeekday: number,
): ClassTime[] {
  const week = listWeekdays(firstWeekday);
  const sortedTimes = [...startTimes].sort(
    (first, second) =>
      week.indexOf(first.weekday) - week.indexOf(second.weekday) ||
      first.startMin - second.startMin,
  );
  const classTimes: ClassTime[] = [];
  for (const startTime of sortedTimes) {
    const { staffId, startMin, weekday } = startTime;
    const group = classTimes.find((classTime) =>
      hasSameTimeAndTeacher(classTime, startTime),
    );
    if (group) {
      group.weekdays.push(weekday);
    } else {
      classTimes.push({ staffId, startMin, weekdays: [weekday] });
    }
  }
  return classTimes;
}

export function removeClassTime(
  startTimes: StartTime[],
  classTime: ClassTime,
): StartTime[] {
  return startTimes.filter(
    (startTime) =>
      !hasSameTimeAndTeacher(classTime, startTime) ||
      !classTime.weekdays.includes(startTime.weekday),
  );
}

/** A weekday that `startTimes` already has at that time and teacher is kept once. */
export function addClassTime(
  startTimes: StartTime[],
  classTime: ClassTime,
): StartTime[] {
  const { staffId, startMin, weekdays } = classTime;
  return [
    ...removeClassTime(startTimes, classTime),
    ...weekdays.map((weekday) => ({ staffId, weekday, startMin })),
  ];
}

function hasSameTimeAndTeacher(
  classTime: ClassTime,
  startTime: StartTime,
): boolean {
  return (
    classTime.staffId === startTime.staffId &&
    classTime.startMin === startTime.startMin
  );
}
