import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = ViewProps & { icon: IconName; children: ReactNode };

export function Notice({ icon, children, ...rest }: Props) {
  return (
    <Row
      gap="m"
      style={[styles.notice, { backgroundColor: useColors().amberSoft }]}
      {...rest}
    >
      <Icon name={icon} color="amberText" />
      <Text variant="small" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

/** Every screen that makes sound shows this while the cap is at 0. */
export function MutedNotice() {
  const muted = useAppSelector(state => state.settings.volumeCap === 0);
  return muted ? (
    <Notice icon="volume-mute">Muted. Raise the volume cap in Settings.</Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: radius.field },
  text: { flex: 1 },
});
