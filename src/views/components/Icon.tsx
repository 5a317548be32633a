import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { Glyph } from '../drawings/Glyph';
import { type Color, useColors } from '../theme';

export type IconName = IoniconsIconName | 'whistle' | 'clicker';

type Props = { name: IconName; color?: Color; size?: number };

export function Icon({ name, color = 'text', size = 24 }: Props) {
  const colors = useColors();
  return name === 'whistle' || name === 'clicker' ? (
    <Glyph name={name} size={size} color={color} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
