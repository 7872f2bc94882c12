import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Column, Row, type StackProps } from './Stack';

interface GridRowProps<Item> extends Pick<StackProps, 'gap'> {
  items: Item[];
  columnCount: number;
  renderItem: (item: Item) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Columns of equal width and height. A row with fewer items leaves the last ones empty. */
export function GridRow<Item>({ items, columnCount, renderItem, gap, style }: GridRowProps<Item>) {
  return (
    <Row gap={gap} style={[styles.row, style]}>
      {range(columnCount).map((index) => {
        const item = items[index];
        return (
          <Column key={index} fills>
            {item !== undefined && renderItem(item)}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
