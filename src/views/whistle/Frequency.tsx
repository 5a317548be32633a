import { TextInput } from 'react-native';
import { Column } from '../components/Layout';
import { Text, useTypeStyle } from '../components/Text';
import { useRoom } from '../hooks/useRoom';
import { themedStyles, TOUCH_TARGET } from '../theme';
import { Dial } from './Dial';
import type { FrequencyProps } from './frequencyControl';
import { FrequencySlider } from './FrequencySlider';
import { useFrequencyEntry } from './useFrequencyEntry';

/** Three ways to set the frequency: turn it, type it, or slide it. */
export function Frequency(frequency: FrequencyProps) {
  const styles = useStyles();
  const { inputProps, hint } = useFrequencyEntry(
    frequency.hz,
    frequency.onChange,
  );
  const { fontSize, fontWeight } = useTypeStyle('title', 1);
  return (
    <Column>
      <Dial size={useRoom().short ? 200 : 232} {...frequency}>
        <TextInput
          aria-label="Frequency in hertz"
          allowFontScaling={false}
          style={[styles.input, { fontSize, fontWeight }]}
          {...inputProps}
        />
        <Text aria-hidden variant="caption" color="muted" center>
          Hz
        </Text>
      </Dial>
      {hint && (
        <Text
          testID="frequency-hint"
          role="alert"
          aria-live="polite"
          variant="small"
          color="danger"
          center
        >
          {hint}
        </Text>
      )}
      <FrequencySlider label="Frequency" {...frequency} />
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    width: '100%',
    height: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
