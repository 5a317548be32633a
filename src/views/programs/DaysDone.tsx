import { DAYS_PER_PROGRAM } from '../../store/programs';
import { Column } from '../components/Layout';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';

export function DaysDone({ done }: { done: number }) {
  return (
    <Column gap="xs">
      <ProgressBar done={done} total={DAYS_PER_PROGRAM} label="Days done" />
      <Text variant="caption" color="muted">
        {done} of {DAYS_PER_PROGRAM} days done
      </Text>
    </Column>
  );
}
