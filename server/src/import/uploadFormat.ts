import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ProblemError } from '../http/problems.js';
import type { BodyFormat } from '../http/route.js';
import { LIMITS } from '../limits.js';

/** The file stays in memory, so no copy of it outlives the request. */
const readForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: LIMITS.importByteCount, files: 1, fields: 1, fieldSize: 100 },
}).single('file');

const parse: RequestHandler = (request, response, next) => {
  readForm(request, response, (error: unknown) => {
    if (error) {
      const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
      next(new ProblemError(isTooLarge ? 'pdf_too_large' : 'malformed_request'));
      return;
    }
    request.body = { ...(request.body as object), file: request.file?.buffer };
    next();
  });
};

export const UPLOAD_FORMAT: BodyFormat = { mediaType: 'multipart/form-data', parse };
