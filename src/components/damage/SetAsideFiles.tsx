import type { ReactElement } from 'react';

import useHasSetAside from '@/hooks/damage/useHasSetAside';

import SaveFilesButton from './SaveFilesButton';

/** Keeps a diary that was set aside within reach. */
const SetAsideFiles = (): ReactElement | null =>
  useHasSetAside() ? <SaveFilesButton which="setAside" /> : null;

export default SetAsideFiles;
