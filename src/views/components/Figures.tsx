import { StyleSheet } from 'react-native';
import { Card, Row } from './Layout';
import { Text } from './Text';

/** A few figures side by side, each over its name. */
export function Figures({
  figures,
}: {
  figures: Record<string, string | number>;
}) {
  return (
    <Row wrap>
      {Object.entries(figures).map(([name, value]) => (
        <Card
          key={name}
          accessible
          color="amberSoft"
          gap="xs"
          style={styles.figure}
        >
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="amberText">
            {name}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
});
