import * as v from 'valibot';

import {CloudError} from '../../services/sync/cloudStore';

export interface DriveResponse {
  status: number;
  body: string;
}

const ErrorBodySchema = v.object({
  error: v.object({errors: v.array(v.object({reason: v.string()}))}),
});

function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string,
): v.SafeParseResult<v.GenericSchema<string, Output>> {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
}

/** Throws a "refused" `CloudError` unless `body` is JSON that matches `schema`. */
export function parseResponseBody<Output>(
  schema: v.GenericSchema<unknown, Output>,
  body: string,
): Output {
  const result = parseJson(schema, body);
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? 'the root';
    throw new CloudError('refused', `Drive response is invalid at ${path}`);
  }
  return result.output;
}

/** Returns the `reason` of a Drive error body, or "unknown" for any other body. */
export function readErrorReason(response: DriveResponse): string {
  const result = parseJson(ErrorBodySchema, response.body);
  const errors = result.success ? result.output.error.errors : [];
  return errors[0]?.reason ?? 'unknown';
}

/** A 404 without Drive's error body, such as a proxy's, proves nothing about a file. */
export function isNotFound(response: DriveResponse): boolean {
  return response.status === 404 && readErrorReason(response) === 'notFound';
}
