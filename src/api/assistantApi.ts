import {
  zAssistantResponse,
  type AssistantMessage,
  type AssistantResponse,
  type CvContent,
} from '../generated';
import type { ApiClient } from './apiClient';

const ASSISTANT_TIMEOUT_MS = 60_000;

/** Sends the text of `cv` only: the photo, title and template stay on the phone. */
export function requestAssistantReply(
  api: ApiClient,
  { photoKey: _photoKey, title: _title, templateId: _templateId, ...cv }: CvContent,
  messages: AssistantMessage[],
  signal: AbortSignal,
): Promise<AssistantResponse> {
  return api.request(
    {
      method: 'POST',
      url: '/assistant',
      data: { cv, messages },
      timeout: ASSISTANT_TIMEOUT_MS,
      signal,
    },
    zAssistantResponse,
  );
}
