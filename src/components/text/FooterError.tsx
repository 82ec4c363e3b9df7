import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import ErrorNote from './ErrorNote';

/** An error over a footer's buttons. At large text it scrolls, so that the page keeps its room. */
const FooterError = ({ message }: { message: string | null }): ReactElement | null =>
  message ? (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="max-h-32 grow-0">
      <ErrorNote message={message} />
    </ScrollView>
  ) : null;

export default FooterError;
