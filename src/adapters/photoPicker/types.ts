/** Text of the crop screen, in the interface language. */
export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

export type PhotoPickResult =
  { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /**
   * Picks a library photo and crops it under a circular mask to an upright 600×600 JPEG without
   * metadata. Leaves no temporary file behind.
   */
  pickPhoto(labels: CropLabels): Promise<PhotoPickResult>;
}
