import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { sharedSwitch } from '../utils/sharedSwitch';

/** Keeps the screen on until the returned function is called. */
export const keepAwake = sharedSwitch(on =>
  on ? activateKeepAwake() : deactivateKeepAwake(),
);
