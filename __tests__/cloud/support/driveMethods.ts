/** The Drive API v3 methods that the client uses, for a token with the app-data scope. */

import {
  DriveApiError,
  parseMultipartUpload,
  parseNameQuery,
  selectFields,
} from './driveProtocol';

function respondWithJson(resource, query, defaultFields) {
  const fields = query.get('fields') ?? defaultFields;
  return {status: 200, body: JSON.stringify(selectFields(resource, fields))};
}

function requireAppDataSpace(space) {
  if (space !== 'appDataFolder') {
    throw new DriveApiError(403, 'insufficientScopes');
  }
}

function selectPage(items, query, maxPageSize) {
  const start = Number(query.get('pageToken') ?? 0);
  const pageSize = Number(query.get('pageSize') ?? 100);
  const end = start + Math.min(pageSize, maxPageSize);
  return {
    items: items.slice(start, end),
    nextPageToken: end < items.length ? String(end) : undefined,
  };
}

function listFiles({account, query, maxPageSize}) {
  requireAppDataSpace(query.get('spaces'));
  const name = query.has('q') ? parseNameQuery(query.get('q')) : null;
  const matches = account
    .searchFiles()
    .filter(
      file => name === null || file.name.toLowerCase() === name.toLowerCase(),
    );
  const {items: files, nextPageToken} = selectPage(matches, query, maxPageSize);
  return respondWithJson(
    {files, nextPageToken, incompleteSearch: false},
    query,
    'nextPageToken,incompleteSearch,files(id,name)',
  );
}

function getFile({account, query, fileId}) {
  if (fileId === 'appDataFolder') {
    return respondWithJson({id: account.directoryId}, query, 'id');
  }
  const {resource, content} = account.getFile(fileId);
  return query.get('alt') === 'media'
    ? {status: 200, body: content}
    : respondWithJson(resource, query, 'id,name');
}

function createFile({account, query, headers, body}) {
  if (query.get('uploadType') !== 'multipart') {
    throw new DriveApiError(400, 'invalidParameter');
  }
  const {metadata, content} = parseMultipartUpload(
    headers['content-type'],
    body,
  );
  requireAppDataSpace(metadata.parents?.[0]);
  if (account.isQuotaExceeded) {
    throw new DriveApiError(403, 'storageQuotaExceeded');
  }
  return respondWithJson(
    account.createFile(metadata, content),
    query,
    'id,name',
  );
}

function deleteFile({account, fileId}) {
  account.deleteFile(fileId);
  return {status: 204, body: ''};
}

function getStartPageToken({account, query}) {
  const startPageToken = String(account.changes.length);
  return respondWithJson({startPageToken}, query, 'startPageToken');
}

function listChanges({account, query, maxPageSize}) {
  requireAppDataSpace(query.get('spaces'));
  const changeCount = account.changes.length;
  if (!query.has('pageToken') || Number(query.get('pageToken')) > changeCount) {
    throw new DriveApiError(400, 'invalid');
  }
  const {items: changes, nextPageToken} = selectPage(
    account.changes,
    query,
    maxPageSize,
  );
  const newStartPageToken = nextPageToken ? undefined : String(changeCount);
  return respondWithJson(
    {changes, nextPageToken, newStartPageToken},
    query,
    'nextPageToken,newStartPageToken,changes',
  );
}

const ROUTES = [
  [/^GET \/drive\/v3\/files$/, 'files.list', listFiles],
  [/^GET \/drive\/v3\/files\/([^/]+)$/, 'files.get', getFile],
  [/^POST \/upload\/drive\/v3\/files$/, 'files.create', createFile],
  [/^DELETE \/drive\/v3\/files\/([^/]+)$/, 'files.delete', deleteFile],
  [
    /^GET \/drive\/v3\/changes\/startPageToken$/,
    'changes.getStartPageToken',
    getStartPageToken,
  ],
  [/^GET \/drive\/v3\/changes$/, 'changes.list', listChanges],
];

export function findRoute(httpMethod, path) {
  for (const [pattern, methodName, handleRequest] of ROUTES) {
    const match = pattern.exec(`${httpMethod} ${path}`);
    if (match) {
      return {methodName, handleRequest, fileId: match[1]};
    }
  }
  throw new DriveApiError(400, 'badRequest');
}
