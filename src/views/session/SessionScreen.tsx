import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Lesson } from '../../store/programs';
import type { ProgramLog } from '../../store/schema';
import { selectProgress } from '../../store/training/selectors';
import type { Totals } from '../../store/training/session';
import { sessionFinished } from '../../store/training/slice';
import { stampOf } from '../../utils/calendarDay';
import { Player } from './Player';
import { Summary } from './Summary';

export function SessionScreen({ route }: StaticScreenProps<Lesson>) {
  const lesson = route.params;
  const dispatch = useAppDispatch();
  const round = useAppSelector(
    state => selectProgress(state)[lesson.programId].round,
  );
  // Fixed at the start: the log counts for that date, and can be written only once.
  const [start] = useState(() => ({ id: uuid(), ...stampOf(new Date()) }));
  const [log, setLog] = useState<ProgramLog>();

  function finish(totals: Totals) {
    const finished: ProgramLog = {
      kind: 'program',
      ...start,
      ...lesson,
      round,
      ...totals,
      rating: null,
      note: '',
    };
    dispatch(sessionFinished(finished));
    setLog(finished);
  }

  return log ? (
    <Summary log={log} />
  ) : (
    <Player lesson={lesson} onFinish={finish} />
  );
}
