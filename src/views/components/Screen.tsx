import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';

const ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

type Props = {
  header?: ReactNode;
  /** Stays under the thumb. It rises above the keyboard, except in a tab. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTab?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, inTab, children }: Props) {
  const styles = useStyles();
  const foot = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <SafeAreaView edges={inTab ? ABOVE_TABS : undefined} style={styles.screen}>
      {/* Drawn edge to edge, Android no longer resizes for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header}
        {children}
        {!inTab && foot}
      </KeyboardAvoidingView>
      {inTab && foot}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
}));
