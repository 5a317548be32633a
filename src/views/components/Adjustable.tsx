import { View, type ViewProps } from 'react-native';
import { adjustProps } from '../../services/assistiveInput';

export type AdjustableProps = {
  label: string;
  /** From 0 to 1. */
  position: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
};

/** Makes a dial or a slider one control that screen readers and keys can step. */
export function Adjustable({
  label,
  position,
  valueText,
  onStep,
  ...rest
}: AdjustableProps & ViewProps) {
  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(position * 100)}
      aria-valuetext={valueText}
      {...adjustProps(onStep)}
      {...rest}
    />
  );
}
