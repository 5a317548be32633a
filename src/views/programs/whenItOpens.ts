import { type CalendarDay, daysBetween } from '../../utils/calendarDay';

/** After a flight west, the next day can be two dates away. */
export const whenItOpens = (opensOn: CalendarDay, today: CalendarDay) =>
  daysBetween(today, opensOn) === 1 ? 'tomorrow' : 'in two days';
