import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import {
  selectClickerDays,
  selectToday,
  selectTrainedDays,
} from '../../store/training/selectors';
import {
  type CalendarDay,
  monthStart,
  weeksOfMonth,
} from '../../utils/calendarDay';
import {
  firstWeekday,
  monthAndYear,
  weekdayLetter,
} from '../../utils/dateText';
import { IconButton } from '../components/Button';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { space } from '../theme';
import { CalendarCell, CELL_SIZE } from './CalendarCell';
import { DayMark, MARKS } from './DayMark';

type Props = { chosen?: CalendarDay; onPress: (day: CalendarDay) => void };

export function Calendar({ chosen, onPress }: Props) {
  const today = useAppSelector(selectToday);
  const trained = useAppSelector(selectTrainedDays);
  const clicked = useAppSelector(selectClickerDays);
  const [weekStart] = useState(firstWeekday);
  const [month, setMonth] = useState(monthStart(today));
  const weeks = weeksOfMonth(month, weekStart);
  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="label"
          center
          style={styles.cell}
        >
          {monthAndYear(month)}
        </Text>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(day => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            center
            style={styles.cell}
          >
            {weekdayLetter(day)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(day => (
            <View key={day} style={styles.cell}>
              {monthStart(day) === month && (
                <CalendarCell
                  day={day}
                  trained={trained.has(day)}
                  clicked={clicked.has(day)}
                  today={day === today}
                  chosen={day === chosen}
                  onPress={onPress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <Row wrap aria-hidden gap="l" style={styles.legend}>
        {(['program', 'free'] as const).map(kind => (
          <Row key={kind} gap="xs">
            <DayMark kind={kind} />
            <Text variant="caption" color="muted">
              {MARKS[kind].name}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days of 44 points need nearly all of a 320-point screen.
  calendar: { alignSelf: 'center', width: '100%', minWidth: 7 * CELL_SIZE },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  legend: { justifyContent: 'center', paddingTop: space.s },
});
