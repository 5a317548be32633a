import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hapticsSwitched, volumeCapChanged } from '../../store/settings';
import { TEST_SIGNAL } from '../../store/whistle/presets';
import { Button } from '../components/Button';
import { Card } from '../components/Layout';
import { LabelledSlider } from '../components/Slider';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { useIsSounding, useSound } from '../hooks/useSound';

const PERCENT = { least: 0, most: 100, step: 5 };

export function SoundSettings() {
  const dispatch = useAppDispatch();
  const sound = useSound();
  const { volumeCap, haptics } = useAppSelector(state => state.settings);
  return (
    <Card>
      <LabelledSlider
        label="Volume cap"
        unit="%"
        range={PERCENT}
        value={Math.round(volumeCap * 100)}
        onChange={percent => dispatch(volumeCapChanged(percent / 100))}
      />
      <Text variant="small" color="muted">
        {volumeCap === 0
          ? 'Every sound is muted.'
          : 'No sound goes above this. The phone’s own volume applies too, so start low.'}
      </Text>
      <Button
        preset="secondary"
        icon={useIsSounding() ? 'volume-high' : 'volume-low-outline'}
        label="Play test sound"
        onPress={() => sound.playSignal(TEST_SIGNAL)}
      />
      <SwitchRow
        label="Haptics"
        on={haptics}
        onChange={on => dispatch(hapticsSwitched(on))}
      />
    </Card>
  );
}
