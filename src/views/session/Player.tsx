import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentOf, type Lesson } from '../../store/programs';
import {
  repsOnStep,
  stepOf,
  type Totals,
  totalsOf,
} from '../../store/training/session';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Row } from '../components/Layout';
import { Screen } from '../components/Screen';
import { useRoom } from '../hooks/useRoom';
import { useSound } from '../hooks/useSound';
import { space } from '../theme';
import { Coaching } from './Coaching';
import { Countdown } from './Countdown';
import { PlayerHeader } from './PlayerHeader';
import { ResumePad } from './ResumePad';
import { SetPad } from './SetPad';
import { steadyNow, useSession } from './useSession';

type Props = { lesson: Lesson; onFinish: (totals: Totals) => void };

export function Player({ lesson, onFinish }: Props) {
  const navigation = useNavigation();
  const sound = useSound();
  const { steps } = contentOf(lesson);
  const {
    session,
    paused,
    pause,
    resume,
    move,
    pressPad,
    takeRepBack,
    endRest,
  } = useSession(steps);
  const step = stepOf(session);
  const onLastStep = session.index === steps.length - 1;
  const controlHeight = useRoom().short ? 168 : 280;

  // Quit, the system's back button and the back gesture all arrive here.
  const [quitting, setQuitting] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => {
    pause();
    setQuitting(data.action);
  });

  function control() {
    if (paused) {
      return <ResumePad onPress={resume} />;
    }
    if (step.kind === 'pause') {
      return (
        <Countdown
          session={session}
          seconds={step.pauseSec}
          size={controlHeight}
          onEnd={endRest}
        />
      );
    }
    return (
      step.kind !== 'coach' && (
        <SetPad
          step={step}
          count={repsOnStep(session)}
          sound={sound}
          onPress={pressPad}
          onTakeBack={takeRepBack}
        />
      )
    );
  }

  return (
    <Screen
      header={
        <PlayerHeader
          step={session.index + 1}
          steps={steps.length}
          paused={paused}
          onQuit={() => navigation.goBack()}
          onPause={pause}
        />
      }
      footer={
        <>
          {(paused || step.kind !== 'coach') && (
            <View
              key={session.index}
              style={[styles.control, { height: controlHeight }]}
            >
              {control()}
            </View>
          )}
          <Row>
            <Button
              preset="secondary"
              label="Back"
              disabled={session.index === 0}
              onPress={() => move(-1)}
              style={styles.back}
            />
            <Button
              label={onLastStep ? 'Finish' : 'Next'}
              onPress={() =>
                onLastStep ? onFinish(totalsOf(session, steadyNow())) : move(1)
              }
              style={styles.next}
            />
          </Row>
        </>
      }
    >
      <Coaching lesson={lesson} step={step} next={steps[session.index + 1]} />
      {quitting && (
        <ConfirmDialog
          title="Quit this session?"
          message="Nothing will be saved. To log it, tap Next to the end."
          confirmLabel="Quit without saving"
          cancelLabel="Keep training"
          onConfirm={() => navigation.dispatch(quitting)}
          onCancel={() => {
            setQuitting(undefined);
            resume();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: space.s },
  back: { flexGrow: 1 },
  next: { flexGrow: 4, flexBasis: 80 },
});
