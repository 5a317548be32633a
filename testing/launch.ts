import { openStore } from '../src/store/store';
import { followCalendar } from '../src/store/today';
import { selectLogs, selectProgress } from '../src/store/training/selectors';
import { sessionFinished } from '../src/store/training/slice';
import { stampOf } from '../src/utils/calendarDay';
import { faultyStorage } from './faultyStorage';
import { programLog } from './logs';

/** Opens the real store. Needs fake timers. */
export async function launch(device = faultyStorage()) {
  const { store, putAway } = await openStore(device);
  followCalendar(store.dispatch);
  const app = {
    device,
    putAway,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    logs: () => app.select(selectLogs),
    settle: (ms = 20) => jest.advanceTimersByTimeAsync(ms),
    train(programId = 'recall', day = 1) {
      const stamp = stampOf(new Date());
      const { round } = app.select(selectProgress)[programId];
      const log = programLog(stamp.date, { ...stamp, programId, day, round });
      app.dispatch(sessionFinished(log));
      return log;
    },
    /** Kills the app, and opens it on whatever had reached the disk. */
    restart() {
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      return launch(faultyStorage(device.rows));
    },
  };
  return app;
}
