import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function createDirectoryFileStore(dataDirectory: string) {
  const fileDirectory = join(dataDirectory, 'files');
  const cacheDirectory = join(dataDirectory, 'cache');
  return {
    cacheDirectory,
    async writeFile(fileName: string, bytes: Uint8Array) {
      mkdirSync(fileDirectory, { recursive: true });
      writeFileSync(join(fileDirectory, fileName), bytes);
    },
    async readFile(fileName: string) {
      const path = join(fileDirectory, fileName);
      return existsSync(path) ? new Uint8Array(readFileSync(path)) : null;
    },
    deleteFile: async (fileName: string) => rmSync(join(fileDirectory, fileName), { force: true }),
    listFileNames: async () => (existsSync(fileDirectory) ? readdirSync(fileDirectory) : []),
    clearCache: async () => rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}
