import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../utils/clamp';
import { TOUCH_TARGET, useColors } from '../theme';
import { Adjustable, type AdjustableProps } from './Adjustable';
import { Row } from './Layout';
import { Text } from './Text';

export function Slider({
  onMove,
  ...rest
}: AdjustableProps & { onMove: (position: number) => void }) {
  const colors = useColors();
  return (
    <Adjustable {...rest}>
      <View aria-hidden>
        {/* It takes a value of 0 for no value at all, so it runs from 1 to 2. */}
        <NativeSlider
          minimumValue={1}
          maximumValue={2}
          // Left alone, Android has only 128 positions.
          step={0.001}
          value={rest.position + 1}
          onValueChange={value => onMove(value - 1)}
          tapToSeek
          minimumTrackTintColor={colors.green}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.green}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  );
}

type Props = {
  label: string;
  value: number;
  unit: string;
  range: { least: number; most: number; step: number };
  onChange: (value: number) => void;
};

/** An even scale, with its label and value above it. */
export function LabelledSlider({ label, value, unit, range, onChange }: Props) {
  const { least, most, step } = range;
  const valueText = `${value}${unit}`;
  const set = (exact: number) =>
    onChange(clamp(Math.round(exact / step) * step, least, most));
  return (
    <View>
      <Row aria-hidden>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="green">
          {valueText}
        </Text>
      </Row>
      <Slider
        label={label}
        valueText={valueText}
        position={(value - least) / (most - least)}
        onMove={position => set(least + position * (most - least))}
        onStep={direction => set(value + direction * step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
  label: { flex: 1 },
});
