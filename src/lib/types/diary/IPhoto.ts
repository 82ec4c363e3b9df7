/** Fractions of the upright original. */
export interface ICropRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface IPhoto {
  id: string;
  /** Relative to the document directory, whose own path can change. */
  fileUri: string;
  /** ISO 8601 with the device's offset, so that the time shown stays put after travel. */
  takenAt: string;
  caption: string;
  lat: number | null;
  lng: number | null;
  isCover: boolean;
  cropRect: ICropRect;
  width: number;
  height: number;
}

export interface IEntryPhoto extends IPhoto {
  entryId: string;
}
