import {
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import type {DirectoryEntry, FileSystem} from '../storage/fileSystem';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const items = await readDir(path);
  return items.map(item => ({
    name: item.name,
    isDirectory: item.isDirectory(),
    sizeBytes: item.size,
    modifiedAtMs: item.mtime?.getTime() ?? 0,
  }));
}

export const nativeFileSystem: FileSystem = {
  makeDirectory: path => mkdir(path),
  listDirectory,
  exists,
  readText: path => readFile(path, 'utf8'),
  readBytes: async path =>
    new Uint8Array(Buffer.from(await readFile(path, 'base64'), 'base64')),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBytes: (path, bytes) =>
    writeFile(path, Buffer.from(bytes).toString('base64'), 'base64'),
  moveEntry: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  removeEntry: unlink,
};
