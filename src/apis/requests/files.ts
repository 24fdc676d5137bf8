import * as v from 'valibot';

import {CloudError} from '../../services/sync/cloudStore';
import {buildMultipartBody} from '../core/multipart';
import {sendFileRequest, sendRequest, type DriveClient} from '../core/request';
import {parseResponseBody} from '../core/response';

/** The name of the app-data space, and the id alias of its root directory. */
export const APP_DATA_SPACE = 'appDataFolder';

const DriveFileSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  name: v.string(),
  /** RFC 3339 in UTC, from the server's clock. */
  createdTime: v.string(),
  description: v.optional(v.string(), ''),
  /** Absent, like `size`, for items with no content. */
  md5Checksum: v.optional(v.string(), ''),
  size: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), '0'),
});

const FilePageSchema = v.object({
  files: v.array(DriveFileSchema),
  incompleteSearch: v.optional(v.boolean(), false),
  nextPageToken: v.optional(v.string()),
});

export type DriveFile = v.InferOutput<typeof DriveFileSchema>;

const FILES_PATH = '/drive/v3/files';
const FILE_FIELDS = Object.keys(DriveFileSchema.entries).join(',');

interface SearchResult {
  files: DriveFile[];
  isComplete: boolean;
}

async function searchFiles(
  client: DriveClient,
  searchQuery?: string,
): Promise<SearchResult> {
  // Keyed by id, because a file that changes during paging can appear twice.
  const filesById = new Map<string, DriveFile>();
  let isComplete = true;
  let pageToken: string | undefined;
  do {
    const body = await sendRequest(client, {
      method: 'GET',
      path: FILES_PATH,
      query: {
        spaces: APP_DATA_SPACE,
        pageSize: '1000',
        fields: `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`,
        ...(searchQuery && {q: searchQuery}),
        ...(pageToken && {pageToken}),
      },
    });
    const page = parseResponseBody(FilePageSchema, body);
    page.files.forEach(file => filesById.set(file.id, file));
    isComplete = isComplete && !page.incompleteSearch;
    pageToken = page.nextPageToken;
  } while (pageToken);
  return {files: [...filesById.values()], isComplete};
}

function quoteQueryValue(value: string): string {
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}

/** The result may be incomplete. */
export async function listFiles(client: DriveClient): Promise<DriveFile[]> {
  return (await searchFiles(client)).files;
}

/** Rejects if Drive reports that the search was incomplete. */
export async function findFilesByName(
  client: DriveClient,
  name: string,
): Promise<DriveFile[]> {
  const result = await searchFiles(client, `name = ${quoteQueryValue(name)}`);
  if (!result.isComplete) {
    throw new CloudError('refused', `Drive search for ${name} was incomplete`);
  }
  // Drive compares names case-insensitively.
  return result.files.filter(file => file.name === name);
}

/** Resolves to null if the file does not exist. */
export async function getFile(
  client: DriveClient,
  fileId: string,
): Promise<DriveFile | null> {
  const body = await sendFileRequest(client, {
    method: 'GET',
    path: `${FILES_PATH}/${fileId}`,
    query: {fields: FILE_FIELDS},
  });
  return body === null ? null : parseResponseBody(DriveFileSchema, body);
}

/** The id is specific to one account and one app, and identifies no person. */
export async function getAppDataDirectoryId(
  client: DriveClient,
): Promise<string> {
  const body = await sendRequest(client, {
    method: 'GET',
    path: `${FILES_PATH}/${APP_DATA_SPACE}`,
    query: {fields: 'id'},
  });
  return parseResponseBody(v.pick(DriveFileSchema, ['id']), body).id;
}

/** Resolves to null if the file does not exist. */
export function downloadFile(
  client: DriveClient,
  fileId: string,
): Promise<string | null> {
  return sendFileRequest(client, {
    method: 'GET',
    path: `${FILES_PATH}/${fileId}`,
    query: {alt: 'media'},
  });
}

export async function createFile(
  client: DriveClient,
  metadata: Pick<DriveFile, 'name' | 'description'>,
  content: string,
): Promise<DriveFile> {
  const metadataJson = JSON.stringify({...metadata, parents: [APP_DATA_SPACE]});
  const body = await sendRequest(client, {
    method: 'POST',
    path: `/upload${FILES_PATH}`,
    query: {uploadType: 'multipart', fields: FILE_FIELDS},
    body: buildMultipartBody([metadataJson, content]),
  });
  return parseResponseBody(DriveFileSchema, body);
}

/** Permanent. Succeeds if the file does not exist. */
export async function deleteFile(
  client: DriveClient,
  fileId: string,
): Promise<void> {
  await sendFileRequest(client, {
    method: 'DELETE',
    path: `${FILES_PATH}/${fileId}`,
  });
}
