import type { TextInputProps } from 'react-native';
import { nameProblem } from '../../utils/text';
import { TextField } from './TextField';

export function DogNameField(props: TextInputProps & { value: string }) {
  return (
    <TextField
      label="Dog's name"
      placeholder="Optional"
      problem={nameProblem(props.value)}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
