import type {RequestBody} from './request';

/** Returns a boundary that occurs in none of `parts`. */
function findUnusedBoundary(parts: readonly string[]): string {
  for (let index = 0; ; index++) {
    const boundary = `gatefold-boundary-${index}`;
    if (!parts.some(part => part.includes(boundary))) {
      return boundary;
    }
  }
}

/** Builds an RFC 2387 multipart/related body from JSON texts. */
export function buildMultipartBody(parts: readonly string[]): RequestBody {
  const boundary = findUnusedBoundary(parts);
  const lines = parts.flatMap(part => [
    `--${boundary}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    part,
  ]);
  return {
    contentType: `multipart/related; boundary=${boundary}`,
    text: [...lines, `--${boundary}--`].join('\r\n'),
  };
}
