import { type ReactElement, useRef, useState } from 'react';

import EmptyLine from '@/components/views/EmptyLine';
import Overlay from '@/components/views/Overlay';
import SheetHeader from '@/components/views/SheetHeader';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import usePhotoSheet from '@/hooks/editor/usePhotoSheet';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import Cropper, { type ICropperHandle } from './parts/Cropper';
import PhotoSheet from './parts/PhotoSheet';

interface IPhotoPickerProps {
  date: string;
  /** The photos that the entry has already. */
  held: IPhoto[];
  /** The editor's own, which this hides. */
  warning: string | null;
  /** It says this and stays, since iOS would strand a modal that closed beneath the camera. */
  lockReason: string | null;
  onAdd: (photo: IPhoto) => void;
  onClose: () => void;
}

/** The sheet of a day's photos, and then the cropper for each one that was chosen. */
const PhotoPicker = ({
  date,
  held,
  warning,
  lockReason,
  onAdd,
  onClose
}: IPhotoPickerProps): ReactElement => {
  const [chosen, setChosen] = useState<ILibraryPhoto[]>([]);
  const sheet = usePhotoSheet(date, held, setChosen);
  const cropper = useRef<ICropperHandle>(null);

  const isCropping = chosen.length > 0 && !lockReason;
  const { title } = WORDING.photos;

  // The cropper's sheet is pinned, so only Back or Escape can ask it to close.
  const handleDismiss = (): void => (cropper.current ? cropper.current.stepBack() : onClose());

  return (
    <Overlay size="full" isPinned={isCropping} label={title} onClose={handleDismiss}>
      {lockReason ? (
        <>
          <SheetHeader title={title} />
          <EmptyLine message={lockReason} />
        </>
      ) : isCropping ? (
        <Cropper
          ref={cropper}
          chosen={chosen}
          warning={warning}
          onAdd={onAdd}
          onBack={() => setChosen([])}
          onClose={onClose}
        />
      ) : (
        <PhotoSheet date={date} sheet={sheet} warning={warning} />
      )}
    </Overlay>
  );
};

export default PhotoPicker;
