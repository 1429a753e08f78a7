import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

/**
 * Calls the export `functionName` of `modulePath` in the IANA `timeZone` and returns its result.
 * `args` and the result must be JSON values. It uses a child process because assigning
 * `process.env.TZ` in a Jest test does not change the zone of `Date`.
 */
export function runInTimeZone(timeZone, { modulePath, functionName, args }) {
  const { outputFiles } = buildSync({
    entryPoints: [modulePath],
    bundle: true,
    globalName: 'moduleExports',
    write: false,
  });
  const script = `${outputFiles[0].text}
    const result = moduleExports.${functionName}(...${JSON.stringify(args)});
    const actualTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    console.log(JSON.stringify({ result, actualTimeZone }));`;
  const output = execFileSync(process.execPath, {
    input: script,
    env: { ...process.env, TZ: timeZone },
  });
  const { result, actualTimeZone } = JSON.parse(output);
  if (actualTimeZone !== timeZone) {
    throw new Error(`The child process has time zone ${actualTimeZone}; expected ${timeZone}`);
  }
  return result;
}
