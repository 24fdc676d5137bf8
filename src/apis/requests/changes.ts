import * as v from 'valibot';

import {sendRequest, type DriveClient} from '../core/request';
import {parseResponseBody} from '../core/response';
import {APP_DATA_SPACE} from './files';

const StartPageTokenSchema = v.object({startPageToken: v.string()});

const ChangesSchema = v.array(v.object({}));

const ChangePageSchema = v.union([
  v.object({changes: ChangesSchema, nextPageToken: v.string()}),
  v.object({changes: ChangesSchema, newStartPageToken: v.string()}),
]);

export interface ChangeSummary {
  changeCount: number;
  newStartPageToken: string;
}

/** Returns the position in the change log from which future changes are listed. */
export async function getStartPageToken(client: DriveClient): Promise<string> {
  const body = await sendRequest(client, {
    method: 'GET',
    path: '/drive/v3/changes/startPageToken',
  });
  return parseResponseBody(StartPageTokenSchema, body).startPageToken;
}

/** Counts the changes in the app-data space since `startPageToken`. */
export async function countChanges(
  client: DriveClient,
  startPageToken: string,
): Promise<ChangeSummary> {
  let changeCount = 0;
  let pageToken = startPageToken;
  while (true) {
    const body = await sendRequest(client, {
      method: 'GET',
      path: '/drive/v3/changes',
      query: {
        pageToken,
        spaces: APP_DATA_SPACE,
        pageSize: '1000',
        includeRemoved: 'true',
        fields: 'nextPageToken,newStartPageToken,changes(fileId)',
      },
    });
    const page = parseResponseBody(ChangePageSchema, body);
    changeCount += page.changes.length;
    if ('newStartPageToken' in page) {
      return {changeCount, newStartPageToken: page.newStartPageToken};
    }
    pageToken = page.nextPageToken;
  }
}
