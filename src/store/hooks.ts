import { useDispatch, useSelector } from 'react-redux';
import type { OpenStore, State } from './store';

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch =
  useDispatch.withTypes<OpenStore['store']['dispatch']>();
