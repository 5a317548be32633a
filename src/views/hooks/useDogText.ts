import { useAppSelector } from '../../store/hooks';
import { withDogName } from '../../utils/text';

/** Returns a function that puts the dog's name into a text. */
export function useDogText() {
  const name = useAppSelector(state => state.settings.dogName);
  return (text: string) => withDogName(text, name);
}
