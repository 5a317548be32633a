import { addDays } from '../src/utils/calendarDay';

let serial = 0;

const everyLog = date => ({
  id: `00000000-0000-4000-8000-${String(serial++).padStart(12, '0')}`,
  date,
  startedAt: `${date}T18:30:00+01:00`,
  durationSec: 200,
});

export const programLog = (date, rest = {}) => ({
  kind: 'program',
  ...everyLog(date),
  programId: 'recall',
  day: 1,
  round: 0,
  reps: 10,
  clicks: 0,
  rating: null,
  note: '',
  ...rest,
});

export const freeLog = (date, rest = {}) => ({
  kind: 'free',
  ...everyLog(date),
  clicks: 12,
  ...rest,
});

/** Logs with 500-character notes, about three a day, up to `lastDate`. */
export const manyLogs = (count, lastDate) =>
  Array.from({ length: count }, (_, index) =>
    programLog(addDays(lastDate, -Math.floor((count - 1 - index) * 0.365)), {
      programId: ['recall', 'clicker', 'quiet', 'watch'][index % 4],
      day: (index % 5) + 1,
      rating: (index % 5) + 1,
      note: `Session ${index}: came straight in, très bien. `
        .repeat(14)
        .slice(0, 500),
    }),
  );

const row = data => JSON.stringify({ version: 1, data });

/** The rows of an owner who is past onboarding, as docs/storage.md has them. */
export function rowsWith({ logs = [], whistle, ...settings } = {}) {
  const rows = {
    settings: row({
      dogName: 'Biscuit',
      volumeCap: 0.5,
      haptics: true,
      onboarded: true,
      ...settings,
    }),
    ...(whistle && { whistle: row(whistle) }),
  };
  for (let first = 0; first < logs.length; first += 50) {
    rows[`logs/${first / 50 + 1}`] = row(logs.slice(first, first + 50));
  }
  return rows;
}
