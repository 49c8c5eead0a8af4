import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Divider } from './Divider';

interface DividedListProps extends ViewProps {
  dividerInset?: number;
}

/** A column of `children` with a divider between each pair. */
export function DividedList({
  dividerInset,
  children,
  ...viewProps
}: DividedListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
