// Generated from server/openapi.json by `npm run generate:api --prefix server`.

export type * from './types.gen';
export * from './zod.gen';

export const LIMITS = {
  "cvCount": 100,
  "itemCount": {
    "experience": 50,
    "education": 30,
    "skills": 100,
    "projects": 50,
    "languages": 20,
    "references": 20,
    "links": 10
  },
  "bulletCount": 8,
  "textLength": {
    "title": 60,
    "line": 120,
    "email": 254,
    "url": 500,
    "skill": 40,
    "bullet": 300,
    "description": 1000,
    "summary": 1500,
    "assistantMessage": 4000
  },
  "jsonByteCount": 1048576,
  "photoByteCount": 1048576,
  "photoSidePixelCount": 600,
  "importByteCount": 10485760,
  "importPageCount": 10
} as const;
