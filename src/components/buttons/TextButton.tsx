import type { ReactElement } from 'react';

import AppText from '@/components/text/AppText';
import useFinalControl from '@/hooks/useFinalControl';

import Tappable from './Tappable';

const LOOKS = {
  primary: { frame: 'border-accent bg-accent', color: 'onAccent' },
  secondary: { frame: 'border-ink', color: 'ink' },
  danger: { frame: 'border-danger', color: 'danger' },
  plain: { frame: 'border-transparent', color: 'accent' }
} as const;

interface ITextButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  /** Its tap cannot be undone, as no dangerous button's can. */
  isFinal?: boolean;
  isRepeatable?: boolean;
  disabled?: boolean;
  testID?: string;
  className?: string;
}

const TextButton = ({
  label,
  kind = 'primary',
  isFinal = false,
  className = '',
  ...rest
}: ITextButtonProps): ReactElement => {
  useFinalControl(isFinal || kind === 'danger');
  return (
    <Tappable
      className={`min-h-[50px] items-center justify-center rounded-xl border px-3 py-2 ${LOOKS[kind].frame} ${className}`}
      {...rest}
    >
      <AppText variant="strong" color={LOOKS[kind].color} maxScale={1.6} className="text-center">
        {label}
      </AppText>
    </Tappable>
  );
};

export default TextButton;
