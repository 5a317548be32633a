import { AppState } from 'react-native';

const isAway = (state: string | null | undefined) =>
  state === 'background' || state === 'inactive';

export const isInForeground = () => !isAway(AppState.currentState);

function onChange(away: boolean, listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (isAway(state) === away) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** On iOS this fires twice for one departure: inactive, then background. */
export const onAppLeave = (listener: () => void) => onChange(true, listener);

export const onAppReturn = (listener: () => void) => onChange(false, listener);
