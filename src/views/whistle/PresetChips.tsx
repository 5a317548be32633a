import { ScrollView } from 'react-native';
import { toneChoices } from '../../store/whistle/presets';
import { type Tone, toneName } from '../../utils/tone';
import { Icon } from '../components/Icon';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, space, themedStyles } from '../theme';

type Props = {
  favorites: Tone[];
  currentName: string;
  onChoose: (tone: Tone) => void;
};

export function PresetChips({ favorites, currentName, onChoose }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Favorites and presets"
      keyboardShouldPersistTaps="handled"

      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {toneChoices(favorites).map(({ name, tone, favorite }) => {
        const inUse = toneName(tone) === currentName;
        const ink = inUse ? 'onGreen' : 'text';
        return (
          <Touchable
            key={name}
            label={[name, favorite && 'favorite', inUse && 'in use']
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChoose(tone)}
            style={[styles.chip, inUse && styles.inUse]}
          >
            {favorite && (
              <Icon name="star" color={inUse ? ink : 'amberText'} size={16} />
            )}
            <Text variant="label" color={ink}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  // It runs to the screen's edges, where a cut-off chip shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.l },
  chips: { gap: space.s, paddingHorizontal: space.l },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inUse: { borderColor: colors.green, backgroundColor: colors.green },
}));
