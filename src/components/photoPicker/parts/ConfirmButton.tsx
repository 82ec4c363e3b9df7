import type { ReactElement } from 'react';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';

interface IConfirmButtonProps {
  label: string;
  disabled: boolean;
  testID: string;
  onPress: () => void;
}

/** A sheet's main action, small enough for its header. */
const ConfirmButton = ({ label, ...rest }: IConfirmButtonProps): ReactElement => (
  <Tappable
    className="mr-3 h-11 min-w-20 items-center justify-center rounded-xl bg-accent px-3"
    {...rest}
  >
    <AppText variant="strong" color="onAccent" maxScale={1.2}>
      {label}
    </AppText>
  </Tappable>
);

export default ConfirmButton;
