import { Icon } from '../components/Icon';
import type { Color } from '../theme';

export const MARKS = {
  program: { icon: 'paw', name: 'Program' },
  free: { icon: 'radio-button-off', name: 'Free clicker' },
} as const;

/** The two kinds of log differ in shape, not in color alone. */
export function DayMark({
  kind,
  color,
}: {
  kind: keyof typeof MARKS;
  color?: Color;
}) {
  return (
    <Icon
      name={MARKS[kind].icon}
      color={color ?? (kind === 'program' ? 'green' : 'amberText')}
      size={13}
    />
  );
}
