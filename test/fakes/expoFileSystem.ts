import * as fs from 'node:fs';
import { basename, join } from 'node:path';

/** The part of expo-file-system that the adapters use, on a real directory. A URI is a plain path. */
export function createFakeExpoFileSystem(rootDirectory: string) {
  class Entry {
    uri: string;
    constructor(...segments: (string | { uri: string })[]) {
      this.uri = join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)));
    }
    get name() {
      return basename(this.uri);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    delete() {
      fs.rmSync(this.uri, { recursive: true });
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.uri).size;
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.uri));
    }
    write(content: string | Uint8Array) {
      fs.writeFileSync(this.uri, content);
    }
    moveSync(destination: Entry) {
      if (destination.exists) throw new Error(`${destination.uri} already exists`);
      fs.renameSync(this.uri, destination.uri);
      this.uri = destination.uri;
    }
  }

  class Directory extends Entry {
    create({ idempotent = false, intermediates = false } = {}) {
      if (!(idempotent && this.exists)) fs.mkdirSync(this.uri, { recursive: intermediates });
    }
    list() {
      return fs.readdirSync(this.uri).map((name) => new File(this, name));
    }
  }

  const Paths = {
    cache: new Directory(rootDirectory, 'cache'),
    document: new Directory(rootDirectory, 'document'),
  };
  for (const directory of Object.values(Paths)) directory.create({ idempotent: true });
  return { Directory, File, Paths };
}
