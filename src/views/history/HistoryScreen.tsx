import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectHistory, selectStreak } from '../../store/training/selectors';
import type { CalendarDay } from '../../utils/calendarDay';
import { fullDate } from '../../utils/dateText';
import { countOf } from '../../utils/text';
import { Button } from '../components/Button';
import { Figures } from '../components/Figures';
import { BackHeader } from '../components/Header';
import { Column } from '../components/Layout';
import { Message } from '../components/Message';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { space } from '../theme';
import { Calendar } from './Calendar';
import { LogRow } from './LogRow';

export function HistoryScreen() {
  const history = useAppSelector(selectHistory);
  const { current, best } = useAppSelector(selectStreak);
  const [chosen, setChosen] = useState<CalendarDay>();
  const logs = useMemo(
    () => (chosen ? history.filter(log => log.date === chosen) : history),
    [history, chosen],
  );
  const toggleDay = useCallback(
    (day: CalendarDay) => setChosen(old => (old === day ? undefined : day)),
    [],
  );

  return (
    <Screen header={<BackHeader title="History" />}>
      <FlatList
        data={logs}
        keyExtractor={log => log.id}
        renderItem={({ item, index }) => (
          <LogRow log={item} opensDate={logs[index - 1]?.date !== item.date} />
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="m">
            {history.length === 0 && (
              <Message
                scene="history"
                size={96}
                title="No sessions yet."
                text="Each day that you train appears here."
              />
            )}
            <Figures
              figures={{
                'Current streak': countOf(current, 'day'),
                'Best streak': countOf(best, 'day'),
              }}
            />
            <Calendar chosen={chosen} onPress={toggleDay} />
          </Column>
        }
        ListEmptyComponent={
          chosen && (
            <Text color="muted" center style={styles.empty}>
              No sessions on {fullDate(chosen)}.
            </Text>
          )
        }
        ListFooterComponent={
          chosen && (
            <Button
              preset="quiet"
              label="Show all dates"
              onPress={() => setChosen(undefined)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.l, paddingTop: space.s },
  empty: { paddingTop: space.xl },
});
