import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import Chip from '@/components/text/Chip';
import { WORDING } from '@/lib/constants/wording';

/** Lets a picture that is wider than the screen be slid sideways, and says so until it has been. */
const Panorama = ({ children }: { children: ReactNode }): ReactElement => {
  const [hasSlid, setHasSlid] = useState(false);
  return (
    <View>
      <ScrollView horizontal testID="reader-panorama" onScroll={() => setHasSlid(true)}>
        {children}
      </ScrollView>
      {!hasSlid && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute bottom-2 right-2 rounded-xl bg-surface"
        >
          <Chip icon="next" label={WORDING.continuous.panorama} />
        </View>
      )}
    </View>
  );
};

export default Panorama;
