import express from 'express';
import { LIMITS } from '../limits.js';
import type { BodyFormat } from './route.js';

export const JSON_BODY: BodyFormat = {
  mediaType: 'application/json',
  parse: express.json({ limit: LIMITS.jsonByteCount }),
};

export const FORM_BODY: BodyFormat = {
  mediaType: 'application/x-www-form-urlencoded',
  parse: express.urlencoded(),
};

export const JPEG_BODY: BodyFormat = {
  mediaType: 'image/jpeg',
  parse: express.raw({ type: 'image/jpeg', limit: LIMITS.photoByteCount }),
};
