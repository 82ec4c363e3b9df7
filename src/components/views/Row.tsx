import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { TIconName } from '@/lib/constants/icons';
import type { TThemeColor } from '@/lib/types/ITheme';

interface IRowProps {
  label: string;
  note?: string;
  icon?: TIconName;
  color?: TThemeColor;
  isStrong?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
  /** A value or control at the right. */
  children?: ReactNode;
}

const FRAME = 'min-h-[50px] flex-row items-center gap-3 px-4 py-2';

/** One row of a `RowGroup`. */
const Row = ({
  label,
  note,
  icon,
  color,
  isStrong,
  onPress,
  disabled,
  testID,
  children
}: IRowProps): ReactElement => {
  const content = (
    <>
      {icon && <Glyph name={icon} color={color ?? 'accent'} />}
      <View className="flex-1">
        <AppText variant={isStrong ? 'strong' : 'body'} color={color}>
          {label}
        </AppText>
        {note !== undefined && <AppText variant="note">{note}</AppText>}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable className={FRAME} onPress={onPress} disabled={disabled} testID={testID}>
      {content}
    </Tappable>
  ) : (
    <View className={FRAME} testID={testID}>
      {content}
    </View>
  );
};

export default Row;
