import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/index.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
      {children}
    </Text>
  );
}

/** A card of rows with a line between each two, under an optional title. */
export function Section({ title, children, ...rest }) {
  const { colors } = useTheme();
  return (
    <>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card} {...rest}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = createStyles({
  title: { marginTop: 8 },
  card: { padding: 0 },
  line: { height: 1, marginHorizontal: 14 },
});
