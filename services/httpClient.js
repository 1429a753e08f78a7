import axios from 'axios';

import { SECOND_MS } from '../utils/math/duration';

const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_BODY_BYTES = 1024 * 1024;
/** MET Norway returns status 203, with a valid body, for a deprecated API version. */
const ACCEPTED_STATUSES = [200, 203];

/**
 * A failed request. `code` is 'network', 'timeout', 'tooLarge' or 'badStatus'. `status` is the HTTP
 * status, or null if none is known.
 */
class HttpError extends Error {
  constructor(message, { code, status = null }) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.status = status;
  }
}

function createSizeError(url) {
  return new HttpError(`GET ${url}: body exceeds ${MAX_BODY_BYTES} bytes`, { code: 'tooLarge' });
}

/**
 * On a phone axios uses XHR, which ignores `maxContentLength` and on iOS treats `timeout` as idle
 * time. An AbortController therefore enforces TIMEOUT_MS and MAX_BODY_BYTES.
 */
async function sendRequest(url, params, headers) {
  const controller = new AbortController();
  let abortError = null;
  function abortRequest(error) {
    abortError = error;
    controller.abort();
  }
  const timeoutId = setTimeout(() => {
    abortRequest(new HttpError(`GET ${url}: timeout after ${TIMEOUT_MS} ms`, { code: 'timeout' }));
  }, TIMEOUT_MS);

  try {
    return await axios.get(url, {
      params,
      headers,
      responseType: 'text',
      withCredentials: false,
      validateStatus: null,
      signal: controller.signal,
      onDownloadProgress: ({ loaded }) => {
        if (loaded > MAX_BODY_BYTES) abortRequest(createSizeError(url));
      },
    });
  } catch (error) {
    const details = { code: 'network', status: error.response?.status };
    throw abortError ?? new HttpError(`GET ${url}: ${error.message}`, details);
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Resolves to the body of a GET request that is sent without cookies. Rejects with an HttpError
 * unless a response of status 200 or 203 and at most 1 MB is complete within 8 s.
 */
export async function fetchText(url, { params, headers } = {}) {
  const { status, data: text } = await sendRequest(url, params, headers);
  if (!ACCEPTED_STATUSES.includes(status)) {
    throw new HttpError(`GET ${url}: status ${status}`, { code: 'badStatus', status });
  }
  // `loaded` in `onDownloadProgress` can count compressed bytes, so check the decoded length too.
  if (text.length > MAX_BODY_BYTES) throw createSizeError(url);
  return text;
}
