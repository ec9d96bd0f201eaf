import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  constructor(base, ...names) {
    this.path = join(fileURLToPath(base.uri ?? base), ...names);
    this.uri = pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

/** expo-file-system's classes over a real folder. */
export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async arrayBuffer() {
    return new Uint8Array(fs.readFileSync(this.path)).buffer;
  }
  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  async upload(url, { httpMethod: method = 'POST', headers, signal, onProgress }) {
    const body = fs.readFileSync(this.path);
    const response = await fetch(url, { method, headers, signal, body });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text() };
  }
}

const root = pathToFileURL(globalThis.phoneFolder).href;
export const Paths = {
  document: new Directory(root, 'documents'),
  cache: new Directory(root, 'cache'),
};
