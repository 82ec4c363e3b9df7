import { type ReactElement, useState } from 'react';

import Overlay from '@/components/views/Overlay';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import CropStep from './parts/CropStep';
import PhotoSheet from './parts/PhotoSheet';

interface IPhotoPickerProps {
  date: string;
  /** How many photos the entry holds already. */
  photoCount: number;
  /** Called as each photo is cropped, so that closing halfway keeps those that are done. */
  onAdd: (photo: IPhoto) => void;
  onClose: () => void;
}

/** The sheet of a day's photos, and then the cropper for each one that was chosen. */
const PhotoPicker = ({ date, photoCount, onAdd, onClose }: IPhotoPickerProps): ReactElement => {
  const [chosen, setChosen] = useState<ILibraryPhoto[]>([]);
  const [index, setIndex] = useState(0);

  const current = chosen[index];

  const handleNext = (photo?: IPhoto): void => {
    if (photo) onAdd(photo);
    if (index + 1 < chosen.length) setIndex(index + 1);
    else onClose();
  };

  return (
    <Overlay size="full" label={WORDING.photos.title} onClose={onClose}>
      {current ? (
        <CropStep
          key={current.uri}
          photo={current}
          position={index + 1}
          count={chosen.length}
          onNext={handleNext}
          onClose={onClose}
        />
      ) : (
        <PhotoSheet date={date} photoCount={photoCount} onConfirm={setChosen} onClose={onClose} />
      )}
    </Overlay>
  );
};

export default PhotoPicker;
