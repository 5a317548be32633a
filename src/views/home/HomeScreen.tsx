import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectHomeOffer } from '../../store/training/selectors';
import { Button, IconButton } from '../components/Button';
import { Header } from '../components/Header';
import { Row } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Scroll';
import { useRoom } from '../hooks/useRoom';
import { TrainButton } from '../programs/TrainButton';
import { OfferCard } from './OfferCard';
import { StreakCard } from './StreakCard';

const TOOLS = [
  { screen: 'Whistle', icon: 'whistle' },
  { screen: 'Clicker', icon: 'clicker' },
] as const;

function ToolButtons() {
  const navigation = useNavigation();
  return (
    <Row wrap>
      {TOOLS.map(({ screen, icon }) => (
        <Button
          key={screen}
          preset="secondary"
          label={screen}
          icon={icon}
          style={styles.tool}
          onPress={() => navigation.navigate('Tabs', { screen })}
        />
      ))}
    </Row>
  );
}

export function HomeScreen() {
  const navigation = useNavigation();
  const offer = useAppSelector(selectHomeOffer);
  const { short, largeText } = useRoom();
  const toolsUnderThumb = !short && !largeText;
  return (
    <Screen
      inTab
      header={
        <Header title="Today">
          <IconButton
            label="History"
            icon="calendar-outline"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
      footer={
        <>
          <TrainButton offer={offer} />
          {toolsUnderThumb && <ToolButtons />}
        </>
      }
    >
      <Scroll>
        <StreakCard />
        <OfferCard offer={offer} />
        {!toolsUnderThumb && <ToolButtons />}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
