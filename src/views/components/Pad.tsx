import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { activateProps } from '../../services/assistiveInput';
import { radius, space, themedStyles } from '../theme';

type Props = {
  /** Runs for each finger, the moment that it lands. */
  onDown: () => void;
  /** Runs when the last finger lifts, or the touch is cancelled. */
  onUp?: () => void;
  /** A screen reader's press, which has no down and up. */
  onActivate?: () => void;
  /** Turns the pad amber, for a sound that the owner may not hear. */
  sounding?: boolean;
  style?: ViewProps['style'];
  /** Its text is also its name for screen readers. */
  children: ReactNode;
};

/**
 * The large control that sounds on finger-down. Pressable would delay both the
 * press and the release, and a long press fails when a second finger lands. A
 * pan reports every finger at once, and lasts until the last has lifted.
 */
export function Pad({
  onDown,
  onUp,
  onActivate = onDown,
  sounding,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => {
      changedTouches.forEach(() => onDown());
      setPressed(true);
    },
    onFinalize: () => {
      onUp?.();
      setPressed(false);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="button"

        collapsable={false}
        style={[styles.pad, style]}
        {...activateProps(onActivate)}
      >
        <View
          style={[
            styles.face,
            sounding && styles.sounding,
            pressed && styles.pressed,
          ]}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  pad: { borderRadius: radius.card },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.pad,
    pointerEvents: 'none',
  },
  sounding: { backgroundColor: colors.amber },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
}));
