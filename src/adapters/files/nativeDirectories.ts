import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// What react-native-image-picker, the cropper and the document picker's `keepLocalCopy` create.
const ANDROID_PICKER_CACHE_ENTRY =
  /^(rn_image_picker_lib_temp_.*|react-native-image-crop-picker|[0-9a-f-]{36})$/;

/** `ls` rejects for a missing directory. */
export async function listDirectory(path: string): Promise<string[]> {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}

/** Android's `unlink` rejects for a missing path. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function removeEntries(directoryPath: string, namePattern = /./): Promise<void> {
  const names = (await listDirectory(directoryPath)).filter(name => namePattern.test(name));
  await Promise.all(names.map(name => removePath(`${directoryPath}/${name}`)));
}

/** Removes the copies of photos and PDFs that the picker libraries make and never delete. */
export async function removePickerFiles(): Promise<void> {
  if (Platform.OS === 'ios') {
    await removeEntries(fs.dirs.DocumentDir.replace(/Documents$/, 'tmp'));
    return;
  }
  await removeEntries(fs.dirs.CacheDir, ANDROID_PICKER_CACHE_ENTRY);
  // The app's private directory on external storage, not the photo library. The cropper writes two
  // copies of each result there, which its own `clean` does not remove.
  await removeEntries(fs.dirs.PictureDir);
}
