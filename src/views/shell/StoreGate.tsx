import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { onAppLeave } from '../../services/appState';
import { storageDevice } from '../../services/storage';
import { NewerFormatError } from '../../store/record/rows';
import { type OpenStore, openStore } from '../../store/store';
import { followCalendar } from '../../store/today';
import { useColors } from '../theme';
import { RecordNotices } from './RecordNotices';
import { Trouble } from './Trouble';

/** Shows the app only once the owner's record has been read. */
export function StoreGate({ children }: { children: ReactNode }) {
  const colors = useColors();
  const [opened, setOpened] = useState<OpenStore>();
  const [failure, setFailure] = useState<'unreadable' | 'newer'>();

  useEffect(() => {
    if (!failure) {
      openStore(storageDevice).then(setOpened, error =>
        setFailure(error instanceof NewerFormatError ? 'newer' : 'unreadable'),
      );
    }
  }, [failure]);

  useEffect(() => opened && followCalendar(opened.store.dispatch), [opened]);
  useEffect(() => opened && onAppLeave(opened.putAway), [opened]);

  if (failure === 'newer') {
    return (
      <Trouble
        title="Please update the app"
        text="Your training record was saved by a newer version. It is untouched, and will open after the update."
      />
    );
  }
  if (failure) {
    return (
      <Trouble
        title="Your record did not open"
        text="The phone could not read your training record. Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
      />
    );
  }
  if (!opened) {
    return (
      <ActivityIndicator
        aria-label="Opening your training record"
        size="large"
        color={colors.green}
        style={styles.waiting}
      />
    );
  }
  return (
    <Provider store={opened.store}>
      <RecordNotices onRetry={opened.saveNow}>{children}</RecordNotices>
    </Provider>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
