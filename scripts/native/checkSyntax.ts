import { runTool } from './runTool';

/** Parses every Kotlin and Swift file. This finds syntax errors, but no type or import errors. */
export function checkSyntax(): void {
  for (const language of ['Kotlin', 'Swift']) {
    const rule = { id: 'syntax-error', language, severity: 'error', rule: { kind: 'ERROR' } };
    runTool('ast-grep', ['scan', '--inline-rules', JSON.stringify(rule), 'modules', 'targets']);
  }
}
