import { z } from 'zod';
import { zStoredCv, type SaveCvRequest, type StoredCv } from '../generated';
import { zEmptyBody, type ApiClient } from './apiClient';
import { ApiError } from './apiError';

const JPEG_MEDIA_TYPE = 'image/jpeg';

/** Leaves each CV's content unchecked: a refresh validates only the CVs whose version changed. */
const zCvListing = z.object({
  cvs: z.array(z.looseObject({ id: z.string(), version: z.number() })),
});

export type ListedCv = z.infer<typeof zCvListing>['cvs'][number];

export async function fetchCvs(api: ApiClient): Promise<ListedCv[]> {
  const { cvs } = await api.request({ url: '/cvs' }, zCvListing);
  return cvs;
}

export function putCv(api: ApiClient, cvId: string, data: SaveCvRequest): Promise<StoredCv> {
  return api.request({ method: 'PUT', url: `/cvs/${cvId}`, data }, zStoredCv);
}

export async function deleteServerCv(api: ApiClient, cvId: string, version: number) {
  await api.request({ method: 'DELETE', url: `/cvs/${cvId}`, params: { version } }, zEmptyBody);
}

export async function putPhoto(api: ApiClient, cvId: string, photoKey: string, bytes: Uint8Array) {
  await api.request(
    {
      method: 'PUT',
      url: `/cvs/${cvId}/photo`,
      params: { photoKey },
      headers: { 'Content-Type': JPEG_MEDIA_TYPE },
      // axios sends a view's whole underlying buffer, so the view is copied first.
      data: new Uint8Array(bytes).buffer,
    },
    zEmptyBody,
  );
}

/** Resolves to `null` when the server has no bytes for `photoKey`, or the CV has another key. */
export async function fetchPhoto(api: ApiClient, cvId: string, photoKey: string) {
  try {
    const buffer = await api.request<ArrayBuffer>({
      url: `/cvs/${cvId}/photo`,
      params: { photoKey },
      responseType: 'arraybuffer',
    });
    const bytes = new Uint8Array(buffer);
    const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
    if (!isJpeg) {
      throw new ApiError('invalidResponse', 200);
    }
    return bytes;
  } catch (error) {
    // The problem document arrives as bytes too, so only its status is known.
    if (error instanceof ApiError && (error.status === 404 || error.status === 409)) {
      return null;
    }
    throw error;
  }
}
