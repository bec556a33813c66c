import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

type ListGroupProps = { title?: string; children: ReactNode };

/** A card of rows with a divider between each two direct children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles(makeStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      ) : null}
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({ group: { gap: spacing.sm } }));
