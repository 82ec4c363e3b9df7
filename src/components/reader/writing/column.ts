import { StyleSheet } from 'react-native';

import { MAX_MEASURE, TEXT_MARGIN } from '@/lib/constants/reader';

/** Keeps lines short enough to follow when the phone is sideways, which also clears its notch. */
const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_MEASURE + 2 * TEXT_MARGIN,
    paddingHorizontal: TEXT_MARGIN
  }
});

export const { column } = styles;
