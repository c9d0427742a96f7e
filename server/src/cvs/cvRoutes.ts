import { z } from 'zod';
import { JPEG_BODY } from '../http/bodyFormats.js';
import { binarySchema, uuidSchema } from '../http/commonSchemas.js';
import { defineUserRoute } from '../http/route.js';
import { deleteCv, saveCv } from './cvMutations.js';
import { listCvs } from './cvQueries.js';
import {
  baseVersionSchema,
  cvListSchema,
  saveCvRequestSchema,
  storedCvSchema,
} from './cvSchemas.js';
import { getPhoto, savePhoto } from './photos.js';

const cvParamsSchema = z.object({ id: uuidSchema });
const photoQuerySchema = z.object({ photoKey: uuidSchema });

const listCvsRoute = defineUserRoute({
  method: 'get',
  path: '/cvs',
  operationId: 'listCvs',
  summary: "List the user's CVs in full, most recently saved first",
  response: { status: 200, description: 'The CVs, without tombstones', schema: cvListSchema },
  handle: ({ userId }, { cvListQuery }) => listCvs(cvListQuery, userId),
});

const saveCvRoute = defineUserRoute({
  method: 'put',
  path: '/cvs/{id}',
  operationId: 'saveCv',
  summary: 'Create or replace a CV. Repeating the latest `mutationId` returns the same result',
  rateLimit: 'write',
  params: cvParamsSchema,
  body: saveCvRequestSchema,
  response: { status: 200, description: 'The stored CV', schema: storedCvSchema },
  problems: ['cv_not_found', 'version_conflict', 'cv_deleted', 'cv_limit_reached'],
  handle: ({ userId, params, body }, dependencies) =>
    saveCv(dependencies, { userId, cvId: params.id }, body),
});

const deleteCvRoute = defineUserRoute({
  method: 'delete',
  path: '/cvs/{id}',
  operationId: 'deleteCv',
  summary: "Erase a CV's content and photo",
  rateLimit: 'write',
  params: cvParamsSchema,
  query: z.object({
    version: z
      .string()
      .regex(/^[0-9]+$/)
      .transform(Number)
      .pipe(baseVersionSchema),
  }),
  response: { status: 204, description: 'The CV is deleted, by this request or an earlier one' },
  problems: ['cv_not_found', 'version_conflict'],
  handle: ({ userId, params, query }, dependencies) =>
    deleteCv(dependencies, { userId, cvId: params.id }, query.version),
});

const savePhotoRoute = defineUserRoute({
  method: 'put',
  path: '/cvs/{id}/photo',
  operationId: 'savePhoto',
  summary: 'Upload the photo that the stored CV names. Does not change its version',
  rateLimit: 'write',
  params: cvParamsSchema,
  query: photoQuerySchema,
  bodyFormat: JPEG_BODY,
  body: binarySchema,
  response: { status: 204, description: 'The photo is stored' },
  problems: ['cv_not_found', 'cv_deleted', 'photo_key_mismatch', 'photo_invalid'],
  handle: ({ userId, params, query, body }, dependencies) =>
    savePhoto(dependencies, { userId, cvId: params.id, photoKey: query.photoKey }, body),
});

const getPhotoRoute = defineUserRoute({
  method: 'get',
  path: '/cvs/{id}/photo',
  operationId: 'getPhoto',
  summary: 'Download the photo that the stored CV names',
  params: cvParamsSchema,
  query: photoQuerySchema,
  response: {
    status: 200,
    description: 'A square JPEG without metadata',
    mediaType: JPEG_BODY.mediaType,
    schema: binarySchema,
  },
  problems: ['cv_not_found', 'cv_deleted', 'photo_key_mismatch', 'photo_not_found'],
  handle: ({ userId, params, query }, dependencies) =>
    getPhoto(dependencies, { userId, cvId: params.id, photoKey: query.photoKey }),
});

export const cvRoutes = [listCvsRoute, saveCvRoute, deleteCvRoute, savePhotoRoute, getPhotoRoute];
