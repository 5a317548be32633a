import {
  MAX_PULSE_MS,
  MIN_PULSE_MS,
  sweepEndHz,
  type Tone,
  TONE_MODES,
} from '../../utils/tone';
import { Card, Row } from '../components/Layout';
import { LabelledSlider } from '../components/Slider';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { radius, themedStyles } from '../theme';
import type { FrequencyProps } from './frequencyControl';
import { FrequencySlider } from './FrequencySlider';
import { useFrequencyEntry } from './useFrequencyEntry';

const MODE_NAMES = { steady: 'Steady', pulse: 'Pulse', sweep: 'Sweep' };
const PULSE_RANGE = { least: MIN_PULSE_MS, most: MAX_PULSE_MS, step: 10 };

function SweepEnd(frequency: FrequencyProps) {
  const { inputProps, hint } = useFrequencyEntry(
    frequency.hz,
    frequency.onChange,
  );
  return (
    <Card gap="xs">
      <TextField label="Sweep end in hertz" problem={hint} {...inputProps} />
      <FrequencySlider label="Sweep end" {...frequency} />
    </Card>
  );
}

type Props = { tone: Tone; onChange: (change: Partial<Tone>) => void };

export function ModeControls({ tone, onChange }: Props) {
  const styles = useStyles();
  return (
    <>
      <Row role="radiogroup" aria-label="Mode" gap="xs" style={styles.modes}>
        {TONE_MODES.map(mode => (
          <Touchable
            key={mode}
            role="radio"
            label={MODE_NAMES[mode]}
            aria-checked={mode === tone.mode}
            onPress={() => onChange({ mode })}
            style={[styles.mode, mode === tone.mode && styles.chosen]}
          >
            <Text
              variant="label"
              color={mode === tone.mode ? 'onGreen' : 'green'}
              center
            >
              {MODE_NAMES[mode]}
            </Text>
          </Touchable>
        ))}
      </Row>
      {tone.mode === 'pulse' && (
        <Card gap="xs">
          <LabelledSlider
            label="On time"
            unit=" ms"
            range={PULSE_RANGE}
            value={tone.pulseOnMs}
            onChange={pulseOnMs => onChange({ pulseOnMs })}
          />
          <LabelledSlider
            label="Off time"
            unit=" ms"
            range={PULSE_RANGE}
            value={tone.pulseOffMs}
            onChange={pulseOffMs => onChange({ pulseOffMs })}
          />
        </Card>
      )}
      {tone.mode === 'sweep' && (
        <SweepEnd
          hz={sweepEndHz(tone)}
          onChange={sweepToHz => onChange({ sweepToHz })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  modes: { borderRadius: radius.pill, backgroundColor: colors.greenSoft },
  mode: { flex: 1, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.green },
}));
