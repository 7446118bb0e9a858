import { addDays, type DateRange } from '../core/dates';
import type { RecordReader } from '../core/record-reader';
import { compareByStart } from './intervals';
import type { TimeEntry } from './records';

export interface TimesheetDay {
  date: string;
  minutes: number;
  /** Ordered by start. A running timer is listed and counts no minutes. */
  entries: TimeEntry[];
}

export interface TimesheetProject {
  projectId: string;
  minutes: number;
  /** Has the indexes of `Timesheet.days`. */
  minutesByDay: number[];
}

export interface Timesheet {
  /** Every date of the range, with or without entries. */
  days: TimesheetDay[];
  /** Ordered by minutes, descending. */
  projects: TimesheetProject[];
  totalMinutes: number;
}

function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function sumMinutes(entries: readonly { minutes: number }[]): number {
  return entries.reduce((total, { minutes }) => total + minutes, 0);
}

/** Reads by the `day` index. Without `userId` it lists the entries of every visible user. */
export function listTimeEntries(
  records: RecordReader,
  range: DateRange,
  userId?: string,
): TimeEntry[] {
  return listDates(range).flatMap((day) =>
    records.list('timeEntries', userId ? { day, userId } : { day }),
  );
}

/** Counts each entry on its stored `day`. Entries outside `range` are ignored. */
export function buildTimesheet(entries: readonly TimeEntry[], range: DateRange): Timesheet {
  const entriesByDate = new Map(listDates(range).map((date) => [date, [] as TimeEntry[]]));
  for (const entry of [...entries].sort(compareByStart)) entriesByDate.get(entry.day)?.push(entry);

  const days = [...entriesByDate].map(([date, dayEntries]) => ({
    date,
    minutes: sumMinutes(dayEntries),
    entries: dayEntries,
  }));

  const projectsById = new Map<string, TimesheetProject>();
  for (const [dayIndex, day] of days.entries()) {
    for (const { projectId, minutes } of day.entries) {
      if (minutes === 0) continue;
      const project = projectsById.get(projectId) ?? {
        projectId,
        minutes: 0,
        minutesByDay: days.map(() => 0),
      };
      project.minutes += minutes;
      project.minutesByDay[dayIndex] = (project.minutesByDay[dayIndex] ?? 0) + minutes;
      projectsById.set(projectId, project);
    }
  }

  return {
    days,
    projects: [...projectsById.values()].sort((first, second) => second.minutes - first.minutes),
    totalMinutes: sumMinutes(days),
  };
}
