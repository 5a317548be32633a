import type { Signal } from '../../utils/synthesis/whistle';
import {
  DEFAULT_TONE,
  isAmong,
  soundsSame,
  type Tone,
  toneName,
} from '../../utils/tone';

const tone = (settings: Partial<Tone>): Tone => ({
  ...DEFAULT_TONE,
  ...settings,
});

const recall = tone({
  mode: 'pulse',
  freqHz: 5700,
  pulseOnMs: 150,
  pulseOffMs: 100,
});
const gentle = tone({ mode: 'pulse', freqHz: 2000 });

// Dogs hear best near 8 kHz. Phone speakers are weak below about 500 Hz and
// above about 15 kHz.
const PRESETS = [
  { name: 'Recall', tone: recall },
  { name: 'Stop', tone: tone({ freqHz: 5700 }) },
  { name: 'Gentle', tone: gentle },
  {
    name: 'Rising',
    tone: tone({ mode: 'sweep', freqHz: 2500, sweepToHz: 4500 }),
  },
  { name: 'Discreet', tone: tone({ mode: 'pulse', freqHz: 12_000 }) },
  { name: 'Very high', tone: tone({ freqHz: 17_000 }) },
];

export const RECALL_SIGNAL: Signal = { tone: recall, pips: 4 };

/** Low enough for any owner to judge the volume by. */
export const TEST_SIGNAL: Signal = { tone: gentle, pips: 2 };

/** Favorites first, then the presets that are not among them. */
export function toneChoices(favorites: Tone[]) {
  const starred = favorites.map(favorite => ({
    name:
      PRESETS.find(preset => soundsSame(preset.tone, favorite))?.name ??
      toneName(favorite),
    tone: favorite,
    favorite: true,
  }));
  const others = PRESETS.filter(preset => !isAmong(favorites, preset.tone));
  return [
    ...starred,
    ...others.map(preset => ({ ...preset, favorite: false })),
  ];
}
