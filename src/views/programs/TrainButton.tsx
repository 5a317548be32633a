import { useNavigation } from '@react-navigation/native';
import type { Offer } from '../../store/training/progress';
import { Button } from '../components/Button';

export function TrainButton({ offer }: { offer: Offer }) {
  const navigation = useNavigation();
  const { programId, day, reason } = offer;
  const repeat = reason === 'waiting' || reason === 'finished';
  return (
    <Button
      icon={repeat ? 'refresh' : 'play'}
      label={`${repeat ? 'Repeat' : 'Train'} day ${day}`}
      onPress={() => navigation.navigate('Session', { programId, day })}
    />
  );
}
