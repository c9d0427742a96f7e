import { v7 as createSortableUuid } from 'uuid';
import type { FileLocation, FileStore } from '../../adapters/files/types';
import type { CvContent } from '../../generated';
import { getPdfFileName } from '../../pdf/fileName';
import { renderPdf, type RenderedPdf } from '../../pdf/renderPdf';
import { readPhoto } from '../../store/photoThunks';
import { withUserStorage } from '../../store/storageThunks';
import type { AppThunk } from '../../store/types';

/** The viewer, or the app that received a share, may still be reading an earlier file. */
export const MAX_TEMPORARY_PDF_COUNT = 3;

export interface DraftPdf extends RenderedPdf {
  cv: CvContent;
  /** The CV has a photo whose file is not on this phone, so the PDF shows initials. */
  isPhotoMissing: boolean;
}

export function renderDraftPdf(cv: CvContent): AppThunk<Promise<DraftPdf>> {
  return async dispatch => {
    const photo = await dispatch(readPhoto(cv.photoKey));
    const pdf = await renderPdf(cv, photo);
    return { ...pdf, cv, isPhotoMissing: cv.photoKey !== null && photo === null };
  };
}

async function removeOldestPdfs(files: FileStore, parentPath: string): Promise<void> {
  const directoryNames = await files.listDirectory({ root: 'cache', path: parentPath });
  const obsoleteNames = directoryNames
    .sort()
    .reverse()
    .slice(MAX_TEMPORARY_PDF_COUNT - 1);
  // The cache is emptied at each launch, so a failed removal need not stop the export.
  await Promise.allSettled(
    obsoleteNames.map(name => files.removePath({ root: 'cache', path: `${parentPath}/${name}` })),
  );
}

/**
 * Writes `pdf` to the cache and removes the oldest files of the same `purpose`. Each file has a
 * directory of its own, so that its name is the one for the recipient and its URI is new.
 * Rejects after sign-out or account deletion, so that no PDF outlives the wipe.
 */
export function writeTemporaryPdf(
  purpose: 'preview' | 'export',
  pdf: DraftPdf,
): AppThunk<Promise<FileLocation>> {
  return (dispatch, _, { services: { files } }) =>
    dispatch(
      withUserStorage(async () => {
        const parentPath = `pdf/${purpose}`;
        const location: FileLocation = {
          root: 'cache',
          path: `${parentPath}/${createSortableUuid()}/${getPdfFileName(pdf.cv)}`,
        };
        await removeOldestPdfs(files, parentPath);
        await files.writeFile(location, pdf.bytes);
        return location;
      }),
    );
}
