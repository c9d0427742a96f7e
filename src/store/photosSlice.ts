import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoFile } from '../storage/photoFiles';
import { userLoaded } from './userActions';

/** The photo files on this phone, by `photoKey`. */
const initialState: Record<string, PhotoFile> = {};

const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoWritten(photos, { payload: photo }: PayloadAction<PhotoFile>) {
      photos[photo.photoKey] = photo;
    },
    photoRemoved(photos, { payload: photoKey }: PayloadAction<string>) {
      delete photos[photoKey];
    },
  },
  extraReducers: builder =>
    builder.addCase(userLoaded, (photos, { payload }) => {
      for (const photo of payload.photos) {
        photos[photo.photoKey] = photo;
      }
    }),
  selectors: {
    selectPhotoFile: (photos, photoKey: string | null) =>
      photoKey === null ? null : (photos[photoKey] ?? null),
  },
});

export const photosReducer = photosSlice.reducer;
export const { photoWritten, photoRemoved } = photosSlice.actions;
export const { selectPhotoFile } = photosSlice.selectors;
