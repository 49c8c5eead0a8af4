import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card of rows. A virtualised list uses `ListGroupItem` instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0 } });
