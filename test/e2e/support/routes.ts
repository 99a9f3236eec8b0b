import { readdirSync } from 'node:fs';

/**
 * Returns the URL path of every screen in `app/`. `resolveParameter` supplies the value of a dynamic segment, given
 * its name and the route pattern, such as `typeId` and `/vitals/[typeId]`.
 */
export function listRoutePaths(resolveParameter = (_name: string, _pattern: string) => 'unknown-id') {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => filePath.slice(0, -'.tsx'.length).split(/[\\/]/))
    .map((segments) => `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`)
    .sort()
    .map((pattern) => pattern.replace(/\[(\w+)\]/g, (_, name) => resolveParameter(name, pattern)));
}
