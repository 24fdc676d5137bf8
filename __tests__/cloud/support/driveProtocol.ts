/** Wire formats of the Drive API v3, written from its reference. */

export class DriveApiError extends Error {
  constructor(status, reason) {
    super(reason);
    this.status = status;
    this.reason = reason;
  }

  toResponse() {
    const errors = [
      {domain: 'global', reason: this.reason, message: this.reason},
    ];
    const error = {code: this.status, message: this.reason, errors};
    return {status: this.status, body: JSON.stringify({error})};
  }
}

/** Applies a `fields` parameter such as "nextPageToken,files(id,name)". */
export function selectFields(resource, fields) {
  const selections = [...fields.matchAll(/(\w+)(?:\(([^)]*)\))?/g)];
  return Object.fromEntries(
    selections.map(([, name, itemFields]) => {
      if (!(name in resource)) {
        throw new DriveApiError(400, 'invalidParameter');
      }
      const value = itemFields
        ? resource[name].map(item => selectFields(item, itemFields))
        : resource[name];
      return [name, value];
    }),
  );
}

/** Returns the name in a search query of the form "name = '...'". */
export function parseNameQuery(searchQuery) {
  const match = /^name\s*=\s*'((?:[^'\\]|\\['\\])*)'$/.exec(searchQuery);
  if (!match) {
    throw new DriveApiError(400, 'invalid');
  }
  return match[1].replace(/\\(.)/g, '$1');
}

/** Splits a multipart/related upload into its metadata and its content. */
export function parseMultipartUpload(contentType, body) {
  const boundary = /^multipart\/related; *boundary=(.{1,70})$/.exec(
    contentType,
  )?.[1];
  const [, ...sections] = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (sections.length !== 3 || !sections[2].startsWith('--')) {
    throw new DriveApiError(400, 'badContent');
  }
  const [metadataJson, content] = sections.map(section =>
    section.slice(section.indexOf('\r\n\r\n') + 4),
  );
  return {metadata: JSON.parse(metadataJson), content};
}
