import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { angleOfPoint, turned } from '../../utils/dial';
import { hzAtPosition } from '../../utils/frequencyScale';
import { Adjustable } from '../components/Adjustable';
import { useIsSounding } from '../hooks/useSound';
import { DialFace } from './DialFace';
import { frequencyControl, type FrequencyProps } from './frequencyControl';

type Props = FrequencyProps & { size: number; children: ReactNode };

/** A knob with its children at the hub. A touch alone does not move it. */
export function Dial({ size, children, ...frequency }: Props) {
  const control = frequencyControl(frequency);
  const grip = useRef({ angle: 0, position: 0 });
  const angleOf = ({ x, y }: { x: number; y: number }) =>
    angleOfPoint(x - size / 2, y - size / 2);

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 3,
    maxPointers: 1,
    onBegin: touch => {
      grip.current = { angle: angleOf(touch), position: control.position };
    },
    onUpdate: touch => {
      const angle = angleOf(touch);
      const position = turned(grip.current.position, grip.current.angle, angle);
      grip.current = { angle, position };
      frequency.onChange(hzAtPosition(position));
    },
  });

  return (
    <View style={styles.dial}>
      <GestureDetector gesture={gesture}>
        <Adjustable
          label="Frequency dial"
          collapsable={false}
          style={{ borderRadius: size }}
          {...control}
        >
          <DialFace
            size={size}
            position={control.position}
            sounding={useIsSounding()}
          />
        </Adjustable>
      </GestureDetector>
      <View style={[styles.hub, { width: size * 0.54 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  hub: { position: 'absolute' },
});
