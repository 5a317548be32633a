import { clicker } from './clicker';
import { quiet } from './quiet';
import { recall } from './recall';
import type { Program, ProgramId } from './types';
import { watch } from './watch';

export * from './types';

export const PROGRAMS: Record<ProgramId, Program> = {
  recall,
  clicker,
  quiet,
  watch,
};

/** One day of one program. Days count from 1. */
export type Lesson = { programId: ProgramId; day: number };

export const contentOf = ({ programId, day }: Lesson) =>
  PROGRAMS[programId].days[day - 1]!;
