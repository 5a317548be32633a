import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Scroll';

type Props = {
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
};

/** Stands in for the whole app when it cannot go on. */
export function Trouble({ action, ...words }: Props) {
  return (
    <Screen footer={action && <Button {...action} />}>
      <Scroll center>
        <Message scene="puzzled" {...words} />
      </Scroll>
    </Screen>
  );
}
