import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, request, type APIRequestContext } from '@playwright/test';
import { signInTestSubject } from '../../server/dev/signInClient';
import { createBlankCv } from '../../src/cv/blankCv';
import type { CvContent, StoredCv } from '../../src/generated';
import { getServerUrls } from './serverUrls';

const DAY_MS = 24 * 60 * 60 * 1000;

export function readSampleCv(name: string): CvContent {
  const filePath = path.join(__dirname, '../../dev/sampleCvs', `${name}.json`);
  return { photoKey: null, ...JSON.parse(readFileSync(filePath, 'utf8')) };
}

/** A Google account on the dev server, reached through the API with a session of its own. */
export class Account {
  private constructor(
    readonly subject: string,
    readonly userId: string,
    readonly api: APIRequestContext,
  ) {}

  static async create(): Promise<Account> {
    const subject = `e2e-${randomUUID()}`;
    const { apiUrl } = getServerUrls();
    const { userId, accessToken } = await signInTestSubject({ baseUrl: apiUrl, subject });
    const api = await request.newContext({
      baseURL: apiUrl,
      extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
    });
    return new Account(subject, userId, api);
  }

  /** `source` is the name of a file in dev/sampleCvs, or fields to set on a blank CV. */
  async seedCv(source: string | Partial<CvContent>, overrides: Partial<CvContent> = {}) {
    const cv =
      typeof source === 'string'
        ? readSampleCv(source)
        : { ...createBlankCv('Main', 'en'), ...source };
    return this.saveCv({ ...cv, ...overrides, id: randomUUID(), version: 0 });
  }

  /** Saves as another phone would. `version` is the one last seen. */
  async saveCv({ id, updatedAt: _updatedAt, ...cv }: Partial<StoredCv>): Promise<StoredCv> {
    const response = await this.put(`/cvs/${id}`, { ...cv, mutationId: randomUUID() });
    return response.json();
  }

  async listCvs(): Promise<StoredCv[]> {
    const response = await this.api.get('/cvs');
    await expect(response).toBeOK();
    return (await response.json()).cvs;
  }

  /** A past `expiresAt` gives an expired subscription. */
  async grantPro(expiresAt = new Date(Date.now() + 30 * DAY_MS)) {
    await this.put(`/dev/users/${this.userId}/entitlement`, { period: 'monthly', expiresAt });
  }

  async setUsage(usage: { assistantUsed?: number; importUsed?: number }) {
    await this.put(`/dev/users/${this.userId}/usage`, usage);
  }

  private async put(url: string, data: object) {
    const response = await this.api.put(url, { data });
    await expect(response).toBeOK();
    return response;
  }
}
