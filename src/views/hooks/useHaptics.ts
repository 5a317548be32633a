import { type Haptic, vibrate } from '../../services/haptics';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that vibrates, if the owner has haptics on. */
export function useHaptics() {
  const on = useAppSelector(state => state.settings.haptics);
  return (haptic: Haptic) => {
    if (on) {
      vibrate(haptic);
    }
  };
}
