import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import AppText from '@/components/text/AppText';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';

interface IBarHeaderProps {
  title: string;
  subtitle?: string;
  /** A page goes back; a sheet closes. */
  leave?: 'back' | 'close';
  onLeave: () => void;
  /** Controls at the right, such as a sheet's confirm. */
  children?: ReactNode;
}

/** The head of a page or a sheet. */
const BarHeader = ({
  title,
  subtitle,
  leave = 'back',
  onLeave,
  children
}: IBarHeaderProps): ReactElement => (
  <View className="flex-row items-center gap-1 px-1" style={{ height: BAR_HEIGHT }}>
    <GlyphButton icon={leave} label={WORDING.common[leave]} onPress={onLeave} />
    <View className="flex-1">
      <AppText role="heading" variant="barTitle" adjustsFontSizeToFit numberOfLines={1}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="label" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default BarHeader;
