import { Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, themedStyles } from '../theme';
import { Button } from './Button';
import { Card, Column } from './Layout';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is discarded. The safe answer is nearest the thumb. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <SafeAreaView style={styles.scrim}>
        <Card gap="l" style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="small" color="muted">
              {message}
            </Text>
          </ScrollView>
          <Column gap="s">
            <Button preset="danger" label={confirmLabel} onPress={onConfirm} />
            <Button label={cancelLabel} onPress={onCancel} />
          </Column>
        </Card>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.l,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.xxl,
    maxHeight: '100%',
    padding: space.xl,
  },
  words: { gap: space.s },
}));
