import {CloudError} from '../../services/sync/cloudStore';
import {mapErrorResponse} from '../mappers/errors';
import {isNotFound, type DriveResponse} from './response';
import type {TokenSource} from './session';
import type {DriveTiming} from './timing';

export interface DriveClient {
  /** Scheme and host, with no trailing slash. */
  baseUrl: string;
  tokenSource: TokenSource;
  timing: DriveTiming;
}

export interface RequestBody {
  contentType: string;
  text: string;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: RequestBody;
}

async function fetchResponse(
  {baseUrl, timing}: DriveClient,
  {method, path, query, body}: DriveRequest,
  token: string,
): Promise<DriveResponse> {
  const search = query ? `?${new URLSearchParams(query).toString()}` : '';
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timing.requestTimeoutMs);
  try {
    const response = await fetch(baseUrl + path + search, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        // Keeps the exchange out of React Native's HTTP disk cache.
        'Cache-Control': 'no-store',
        ...(body && {'Content-Type': body.contentType}),
      },
      body: body?.text,
      credentials: 'omit',
      signal: controller.signal,
    });
    return {status: response.status, body: await response.text()};
  } catch {
    if (controller.signal.aborted) {
      throw new CloudError(
        'timeout',
        `${method} ${path} exceeded ${timing.requestTimeoutMs} ms`,
      );
    }
    throw new CloudError('offline', `${method} ${path} had a network error`);
  } finally {
    clearTimeout(timer);
  }
}

/** Repeats the request once with a new token if Drive rejects the current one. */
async function fetchAuthorized(
  client: DriveClient,
  request: DriveRequest,
): Promise<DriveResponse> {
  const {tokenSource} = client;
  const token = await tokenSource.getToken();
  const response = await fetchResponse(client, request, token);
  if (response.status !== 401) {
    return response;
  }
  await tokenSource.invalidateToken(token);
  return fetchResponse(client, request, await tokenSource.getToken());
}

function isSuccess(response: DriveResponse): boolean {
  return response.status >= 200 && response.status < 300;
}

function isRetryable(response: DriveResponse): boolean {
  return (
    !isSuccess(response) &&
    (response.status >= 500 ||
      mapErrorResponse(response).code === 'rateLimited')
  );
}

function waitWithJitter(delayMs: number): Promise<void> {
  return new Promise(resolve =>
    setTimeout(resolve, delayMs * (1 + Math.random() / 2)),
  );
}

async function fetchWithBackoff(
  client: DriveClient,
  request: DriveRequest,
): Promise<DriveResponse> {
  for (const delayMs of client.timing.retryDelaysMs) {
    const response = await fetchAuthorized(client, request);
    if (!isRetryable(response)) {
      return response;
    }
    await waitWithJitter(delayMs);
  }
  return fetchAuthorized(client, request);
}

function readSuccessBody(response: DriveResponse): string {
  if (!isSuccess(response)) {
    throw mapErrorResponse(response);
  }
  return response.body;
}

/** Resolves to the response body, or rejects with `CloudError`. */
export async function sendRequest(
  client: DriveClient,
  request: DriveRequest,
): Promise<string> {
  return readSuccessBody(await fetchWithBackoff(client, request));
}

/** Like `sendRequest`, but resolves to null if Drive reports that the file does not exist. */
export async function sendFileRequest(
  client: DriveClient,
  request: DriveRequest,
): Promise<string | null> {
  const response = await fetchWithBackoff(client, request);
  return isNotFound(response) ? null : readSuccessBody(response);
}
