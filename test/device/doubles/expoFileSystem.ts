// A double of expo-file-system.
import { CACHE_URI, DOCUMENT_URI, phone, waitForNativeThread } from './phone';

type PathPart = string | Directory;

const joinUri = (parts: PathPart[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

export class File {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinUri(parts);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.sizeBytes ?? null;
  }

  get lastModified() {
    return phone.files.get(this.uri)?.modifiedAtMs ?? null;
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }

  async move(target: File) {
    await waitForNativeThread();
    const file = phone.files.get(this.uri);
    const hasTargetDirectory = phone.directoryUris.has(target.uri.slice(0, -target.name.length));
    if (!file || !hasTargetDirectory || target.exists) throw new Error(`Cannot move ${this.uri}.`);
    phone.files.delete(this.uri);
    phone.files.set(target.uri, file);
  }
}

export class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = `${joinUri(parts)}/`;
  }

  get exists() {
    return phone.directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    phone.directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    const uris = [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri));
    return uris.map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
