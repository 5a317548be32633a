import { positionOfHz, stepHz } from '../../utils/frequencyScale';
import { groupedHz } from '../../utils/frequencyText';

export type FrequencyProps = { hz: number; onChange: (hz: number) => void };

/** What the dial and the sliders share: the log scale, and its steps. */
export const frequencyControl = ({ hz, onChange }: FrequencyProps) => ({
  position: positionOfHz(hz),
  valueText: `${groupedHz(hz)} hertz`,
  onStep: (direction: 1 | -1) => onChange(stepHz(hz, direction)),
});
