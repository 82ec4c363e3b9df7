import useKeys from '@/hooks/reader/useKeys';

/** Follows the Escape key while its screen is in front. */
const EscapeKey = ({ onPress }: { onPress: () => void }): null => {
  useKeys({ Escape: onPress });
  return null;
};

export default EscapeKey;
