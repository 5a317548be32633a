import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; on: boolean; onChange: (on: boolean) => void };

/** A switch whose whole row is the target. */
export function SwitchRow({ label, on, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  label: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    padding: space.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.green,
    backgroundColor: colors.green,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onGreen },
}));
