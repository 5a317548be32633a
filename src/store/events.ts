import { createAction } from '@reduxjs/toolkit';
import type { Log } from './schema';

// Events that more than one slice answers.

export const allDataDeleted = createAction('allDataDeleted');

export const clicksLogged = createAction<Log>('clicksLogged');
