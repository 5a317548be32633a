import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Row } from '../components/Layout';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { space } from '../theme';

type Props = {
  step: number;
  steps: number;
  paused: boolean;
  onQuit: () => void;
  onPause: () => void;
};

export function PlayerHeader({ step, steps, paused, onQuit, onPause }: Props) {
  return (
    <View>
      <Row gap="xs">
        <Button preset="quiet" label="Quit" onPress={onQuit} />
        <Text
          aria-hidden
          variant="caption"
          color="muted"
          center
          style={styles.count}
        >
          {paused ? 'Paused' : `${step} of ${steps}`}
        </Text>
        <Button
          preset="quiet"
          label="Pause"
          disabled={paused}
          onPress={onPause}
        />
      </Row>
      <View style={styles.progress}>
        <ProgressBar
          done={step}
          total={steps}
          label={`Step ${step} of ${steps}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  progress: { paddingHorizontal: space.l, paddingBottom: space.s },
});
