import { toneChoices } from '../../store/whistle/presets';
import { type Tone, toneName } from '../../utils/tone';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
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
    <Row wrap role="group" aria-label="Favorites and presets">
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
            <Text variant="label" color={ink} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inUse: { borderColor: colors.green, backgroundColor: colors.green },
  name: { flexShrink: 1 },
}));
