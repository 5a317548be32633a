import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { spaceKeyProps } from '../../services/assistiveInput';
import { TOUCH_TARGET } from '../theme';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader calls it. Null for a card, which its own text names. */
  label: string | null;
  onPress: () => void;
  style?: ViewProps['style'];
  children: ReactNode;
};

/** The base of everything that is tapped: named, thumb-sized, and seen to react. */
export function Touchable({ label, role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(role !== 'button' && spaceKeyProps(rest.onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
