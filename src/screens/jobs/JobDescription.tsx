import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../components';
import { spacing } from '../../theme';

const HEADING_PREFIX = '## ';
const LIST_ITEM_PREFIX = '- ';

function DescriptionLine({ line }: { line: string }) {
  if (line.startsWith(HEADING_PREFIX)) {
    return (
      <Text role="heading" variant="subheading" style={styles.heading}>
        {line.slice(HEADING_PREFIX.length)}
      </Text>
    );
  }
  if (line.startsWith(LIST_ITEM_PREFIX)) {
    return (
      <Row align="flex-start" style={styles.listItem}>
        <Text aria-hidden color="secondaryText">
          •
        </Text>
        <Text selectable color="secondaryText" flex>
          {line.slice(LIST_ITEM_PREFIX.length)}
        </Text>
      </Row>
    );
  }
  return (
    <Text selectable color="secondaryText" style={styles.paragraph}>
      {line}
    </Text>
  );
}

export function JobDescription({ text }: { text: string }) {
  const lines = text.split('\n').filter(line => line.trim());
  return (
    <Card gap="none" style={styles.card}>
      {lines.map((line, index) => (
        <DescriptionLine key={index} line={line} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  heading: { marginTop: spacing.md },
  paragraph: { marginTop: spacing.sm },
  listItem: { marginTop: spacing.xs, paddingLeft: spacing.xs },
});
