import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { groupedHz, readFrequency } from '../../utils/frequencyText';

type Entry = { hz: number; typed?: string; hint?: string };

/** Typed entry of a frequency, read when it is committed. */
export function useFrequencyEntry(hz: number, onChange: (hz: number) => void) {
  const [entry, setEntry] = useState<Entry>({ hz });
  // The dial or a preset has moved on, and outdates what was typed.
  if (entry.hz !== hz) {
    setEntry({ hz });
  }

  function commit() {
    if (entry.typed !== undefined) {
      const { hz: read = hz, hint } = readFrequency(entry.typed);
      setEntry({ hz: read, hint });
      onChange(read);
    }
  }

  const inputProps: TextInputProps = {
    value: entry.typed ?? groupedHz(hz),
    onChangeText: typed => setEntry({ hz, typed }),
    onSubmitEditing: commit,
    onBlur: commit,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    autoCorrect: false,
  };
  return { inputProps, hint: entry.hint };
}
