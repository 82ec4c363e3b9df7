import { useSetAtom } from 'jotai';

import { raiseShieldAtom } from '@/atoms/tapShieldAtom';

/**
 * Call it with a tap's window coordinates before changing the screen, so that whatever arrives
 * under the finger is spared a second tap. It answers false if this tap is itself that second one.
 */
const useTapShield = (): ((x: number, y: number) => boolean) => useSetAtom(raiseShieldAtom);

export default useTapShield;
