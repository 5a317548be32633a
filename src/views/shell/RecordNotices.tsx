import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { damageAcknowledged } from '../../store/record/slice';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { space, themedStyles } from '../theme';

type BannerProps = { text: string; label: string; onPress: () => void };

function Banner({ text, ...action }: BannerProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.banner}>
      <ScrollView tabIndex={0} style={styles.words}>
        <Text role="alert" aria-live="assertive" variant="small">
          {text}
        </Text>
      </ScrollView>
      <Button preset="quiet" {...action} />
    </SafeAreaView>
  );
}

type Props = { onRetry: () => void; children: ReactNode };

/** Tells of storage trouble above whatever screen is open, without blocking it. */
export function RecordNotices({ onRetry, children }: Props) {
  const dispatch = useAppDispatch();
  const { saveFailing, damageFound } = useAppSelector(state => state.record);
  return (
    <>
      {saveFailing && (
        <Banner
          text="Your latest changes are not saved yet. Free some space on the phone, and keep the app open."
          label="Try again"
          onPress={onRetry}
        />
      )}
      {damageFound && !saveFailing && (
        <Banner
          text="Part of your record was damaged and has been set aside. Everything else is here, and you can keep training."
          label="OK"
          onPress={() => dispatch(damageAcknowledged())}
        />
      )}
      {/* Under a banner, screens need no room of their own for the status bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.amberSoft,
  },
  words: { flex: 1, maxHeight: 104 },
}));
