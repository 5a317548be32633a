import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { version } from '../../../package.json';
import { allDataDeleted } from '../../store/events';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dogNamed } from '../../store/settings';
import { nameProblem } from '../../utils/text';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { DogNameField } from '../components/DogNameField';
import { BackHeader } from '../components/Header';
import { Card, Column } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Scroll';
import { Text } from '../components/Text';
import { ADVICE } from '../onboarding/advice';
import { SoundSettings } from './SoundSettings';

export function SettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(
    useAppSelector(state => state.settings.dogName),
  );
  const [asking, setAsking] = useState(false);

  function rename(typed: string) {
    setName(typed);
    if (!nameProblem(typed)) {
      dispatch(dogNamed(typed));
    }
  }

  function deleteAll() {
    setAsking(false);
    dispatch(allDataDeleted());
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Screen header={<BackHeader title="Settings" />}>
      <Scroll>
        <DogNameField value={name} onChangeText={rename} />
        <SoundSettings />
        <Card>
          <Text role="heading" variant="heading">
            Safety advice
          </Text>
          {ADVICE.map(({ title, text }) => (
            <Column key={title}>
              <Text variant="label">{title}</Text>
              <Text variant="small" color="muted">
                {text}
              </Text>
            </Column>
          ))}
        </Card>
        <Button
          preset="danger"
          label="Delete all data"
          onPress={() => setAsking(true)}
        />
        <Text variant="small" color="muted" center>
          Version {version}. No account, ads or tracking: the app sends nothing
          anywhere.
        </Text>
      </Scroll>
      {asking && (
        <ConfirmDialog
          title="Delete all data?"
          message="This removes every session, your streak, your favorites and your settings. It cannot be undone."
          confirmLabel="Delete"
          onConfirm={deleteAll}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
