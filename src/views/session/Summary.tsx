import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { DAYS_PER_PROGRAM } from '../../store/programs';
import type { ProgramLog } from '../../store/schema';
import { sessionReviewed } from '../../store/training/slice';
import { durationText } from '../../utils/dateText';
import { noteProblem } from '../../utils/text';
import { Button } from '../components/Button';
import { Figures } from '../components/Figures';
import { Message } from '../components/Message';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Scroll';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useDogText } from '../hooks/useDogText';
import { useRoom } from '../hooks/useRoom';
import { RatingInput } from './RatingInput';

export function Summary({ log }: { log: ProgramLog }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const say = useDogText();
  const { short } = useRoom();
  const [rating, setRating] = useState<number | null>(null);
  const [note, setNote] = useState('');
  const problem = noteProblem(note);

  // Save and the system's back both arrive here, so no typed note is dropped.
  usePreventRemove(true, ({ data }) => {
    if (!problem) {
      dispatch(sessionReviewed({ id: log.id, rating, note }));
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label="Save"
            disabled={problem !== undefined}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Program', { programId: log.programId }),
              )
            }
          />
          {/* This lies where Finish was, so a double tap cannot skip the summary. */}
          <View style={styles.whereFinishWas}>
            <Text variant="caption" color={problem ? 'danger' : 'muted'} center>
              {problem
                ? 'Shorten the note to save it.'
                : 'The session is already logged.'}
            </Text>
          </View>
        </>
      }
    >
      <Scroll>
        <Message
          scene="done"
          size={short ? 96 : 150}
          title={
            log.day === DAYS_PER_PROGRAM
              ? 'Program done'
              : `Day ${log.day} done`
          }
          text={say('Well done, you and {dog}.')}
        />
        <Figures
          figures={{ Reps: log.reps, Duration: durationText(log.durationSec) }}
        />
        <RatingInput rating={rating} onChange={setRating} />
        <TextField
          label="Note"
          placeholder="What worked? What was hard?"
          multiline
          value={note}
          onChangeText={setNote}
          problem={problem}
        />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ whereFinishWas: { minHeight: 48 } });
