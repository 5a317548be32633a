import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '../theme';
import { Dog, type Mood } from './Dog';
import { type GlyphName, GlyphPath } from './Glyph';

const SCENES = {
  kindness: ['happy', 'heart'],
  volume: ['calm', 'speaker'],
  signal: ['alert', 'bone'],
  recall: ['happy', 'whistle'],
  clicker: ['alert', 'clicker'],
  quiet: ['calm', 'moon'],
  watch: ['alert', 'eye'],
  history: ['calm', 'calendar'],
  done: ['happy', 'check'],
  puzzled: ['alert', 'question'],
} satisfies Record<string, [Mood, GlyphName]>;

export type Scene = keyof typeof SCENES;

export const Drawing = memo(function DrawingOf({
  scene,
  size,
}: {
  scene: Scene;
  size: number;
}) {
  const colors = useColors();
  const [mood, glyph] = SCENES[scene];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={84} r={72} fill={colors.greenSoft} />
        <Dog mood={mood} />
        <Circle cx={132} cy={30} r={26} fill={colors.green} />
        <G transform="translate(115.2 13.2) scale(1.4)">
          <GlyphPath name={glyph} color="onGreen" />
        </G>
      </Svg>
    </View>
  );
});
