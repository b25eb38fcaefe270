// expo-file-system, in memory.
import { phone } from './fake-phone';

const pathOf = parts => parts.map(part => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = pathOf(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  create() {
    phone.files.set(this.uri, Buffer.alloc(0));
  }
  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return new Uint8Array(phone.files.get(this.uri));
  }
  async text() {
    return new TextDecoder('utf-8', { fatal: true }).decode(await this.bytes());
  }
  async write(content, { append = false } = {}) {
    const tearAt = append ? phone.tearNextAppendAt : null;
    const before = (append && phone.files.get(this.uri)) || Buffer.alloc(0);
    phone.files.set(
      this.uri,
      Buffer.concat([
        before,
        Buffer.from(content).subarray(0, tearAt ?? Infinity),
      ]),
    );
    if (tearAt === null) return;
    phone.tearNextAppendAt = null;
    throw new Error('No space left on device');
  }
  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite)
      throw new Error('Destination already exists');
    phone.files.set(destination.uri, phone.files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    if (!phone.files.delete(this.uri))
      throw new Error(`No such file: ${this.uri}`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = pathOf(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...phone.files.keys()]
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
