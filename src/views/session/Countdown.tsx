import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import {
  hasRested,
  restLeftMs,
  type Session,
} from '../../store/training/session';
import { minutesAndSeconds } from '../../utils/dateText';
import { countOf } from '../../utils/text';
import { Text } from '../components/Text';
import { useHaptics } from '../hooks/useHaptics';
import { useColors } from '../theme';
import { steadyNow } from './useSession';

const TICK_MS = 100;

type Props = {
  session: Session;
  seconds: number;
  size: number;
  onEnd: () => void;
};

export function Countdown({ session, seconds, size, onEnd }: Props) {
  const colors = useColors();
  const vibrate = useHaptics();
  const [leftMs, setLeftMs] = useState(() => restLeftMs(session, steadyNow()));
  const leftSec = Math.ceil(leftMs / 1000);
  const ringSec = useReducedMotion() ? leftSec : leftMs / 1000;

  // No sound: the dog would take it for a signal.
  const end = useEffectEvent(() => {
    vibrate('done');
    onEnd();
  });

  useEffect(() => {
    if (hasRested(session)) {
      return;
    }
    const timer = setInterval(() => {
      const left = restLeftMs(session, steadyNow());
      setLeftMs(left);
      if (left === 0) {
        clearInterval(timer);
        end();
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <View
      accessible
      role="timer"
      aria-label={
        leftSec > 0 ? `${countOf(leftSec, 'second')} left` : 'The break is over'
      }
      style={styles.ring}
    >
      <CircularProgress
        size={size}
        width={12}
        rotation={0}
        lineCap="round"
        fill={100 - (100 * ringSec) / seconds}
        tintColor={colors.green}
        backgroundColor={colors.line}
      >
        {() => (
          <>
            <Text variant="figure">{minutesAndSeconds(leftSec)}</Text>
            <Text variant="caption" color="muted">
              {leftSec > 0 ? 'Resting' : 'Tap Next'}
            </Text>
          </>
        )}
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center' } });
