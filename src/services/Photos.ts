/** Photos in the documents directory. */
export interface Photos {
  /** A URI for `Image`. Persist the name only: the URI changes on an iOS update. */
  getUri(photoName: string): string;
  /** Resolves `null` when the file is missing. */
  readBase64(photoName: string): Promise<string | null>;
  /** Deleting a missing photo succeeds. */
  deletePhoto(photoName: string): Promise<void>;
  listPhotoNames(): Promise<string[]>;
}
