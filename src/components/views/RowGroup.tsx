import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A rounded surface with a line between its children. */
const RowGroup = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="overflow-hidden rounded-xl border border-line bg-surface">
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-line" />}
          {row}
        </Fragment>
      ))}
  </View>
);

export default RowGroup;
