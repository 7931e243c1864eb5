export type TakePhotoResult =
  | { status: 'taken'; photoName: string }
  | { status: 'cancelled' | 'denied' | 'too_large' | 'unavailable' };

export interface Camera {
  /** False when the device has no camera or the user has denied access to it. */
  canTakePhoto(): Promise<boolean>;
  /** A taken photo is at most 2 MB and already stored in `Photos`. */
  takePhoto(): Promise<TakePhotoResult>;
}
