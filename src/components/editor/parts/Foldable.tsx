import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface IFoldableProps {
  isFolded: boolean;
  className?: string;
  children: ReactNode;
}

// The margin takes back the page's gap.
const FOLDED = '-mt-3 h-0 overflow-hidden opacity-0';

/** A part of the editor's page that can give up its room. iOS would rebuild a view that is not displayed. */
const Foldable = ({ isFolded, className = '', children }: IFoldableProps): ReactElement => (
  <View aria-hidden={isFolded} className={isFolded ? FOLDED : className}>
    {children}
  </View>
);

export default Foldable;
