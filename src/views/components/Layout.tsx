import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Color, radius, space, useColors } from '../theme';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

export function Column({ gap, fill, style, ...rest }: Props) {
  return (
    <View
      style={[gap && { gap: space[gap] }, fill && styles.fill, style]}
      {...rest}
    />
  );
}

export function Row({
  wrap,
  style,
  gap = 's',
  ...rest
}: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Card({
  color = 'card',
  style,
  gap = 'm',
  ...rest
}: Props & { color?: Color }) {
  const colors = useColors();
  const surface = {
    backgroundColor: colors[color],
    borderColor: colors[color === 'card' ? 'line' : color],
  };
  return <Column gap={gap} style={[styles.card, surface, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { padding: space.l, borderRadius: radius.card, borderWidth: 1 },
});
