import { getWeekStartByLocale } from 'weekstart';
import { type CalendarDay, utcMidnight } from './calendarDay';

// Everything is formatted as if in UTC: stored dates and times are those of
// the place where the training happened, and must not move when the phone does.
function formatter(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (ms: number) => {
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(ms);
  };
}

function dayFormatter(options: Intl.DateTimeFormatOptions) {
  const format = formatter(options);
  return (day: CalendarDay) => format(utcMidnight(day));
}

export const fullDate = dayFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

// The grid's months are Gregorian, whichever calendar the locale prefers.
export const monthAndYear = dayFormatter({
  month: 'long',
  year: 'numeric',
  calendar: 'gregory',
});

export const weekdayLetter = dayFormatter({ weekday: 'narrow' });

const time = formatter({ hour: 'numeric', minute: '2-digit' });

/** The time that the clock showed, from an ISO instant with an offset. */
export const clockTime = (instant: string) =>
  time(Date.UTC(2000, 0, 1, +instant.slice(11, 13), +instant.slice(14, 16)));

/** 0 where weeks start on Sunday, 1 for Monday, 6 for Saturday. */
export const firstWeekday = () =>
  getWeekStartByLocale(new Intl.DateTimeFormat().resolvedOptions().locale);

/** `0:45`, `3:05`. */
export const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** `45 s`, `3 min 5 s`, `4 min`. */
export function durationText(seconds: number) {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds % 60 ? `${minutes} min ${seconds % 60} s` : `${minutes} min`;
}
