import { PHOTO_JPEG_QUALITY, PHOTO_SIZE } from '../../../src/adapters/photoPicker/photoFormat';
import type { PhotoPicker } from '../../../src/adapters/photoPicker/types';
import { chooseFile } from './chooseFile';
import { CropScreen, type CropRegion } from './CropScreen';
import { readFakeOptions } from './fakeOptions';
import { showSystemDialog } from './systemDialog';

async function loadImage(file: File): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode();
  return image;
}

async function encodeRegion(image: HTMLImageElement, { centerX, centerY, size }: CropRegion) {
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  const [left, top] = [centerX - size / 2, centerY - size / 2];
  canvas.getContext('2d')?.drawImage(image, left, top, size, size, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createFakePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(labels) {
      if (readFakeOptions().photoPermission === 'denied') {
        return { status: 'denied' };
      }
      const file = await chooseFile('image/*');
      if (!file) {
        return { status: 'cancelled' };
      }
      const image = await loadImage(file);
      const region = await showSystemDialog<CropRegion>(labels.title, close => (
        <CropScreen image={image} labels={labels} onClose={close} />
      ));
      return region
        ? { status: 'picked', jpegBytes: await encodeRegion(image, region) }
        : { status: 'cancelled' };
    },
  };
}
