import {createReadStream} from 'node:fs';
import path from 'node:path';

import {loadExport} from './loadExport';
import {parseReplayOptions} from './parseReplayOptions';
import {runReplay} from './runReplay';

/** Prints one JSON line for each request that the hub receives, and for each Flow that fires. */
async function replayExport(): Promise<void> {
  const {exportPath, intervalMinutes, ...bounds} = parseReplayOptions(
    process.argv.slice(2),
  );
  if (path.extname(exportPath).toLowerCase() === '.zip') {
    throw new Error(
      `${exportPath} is an archive. Unzip it and pass apple_health_export/export.xml`,
    );
  }

  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', exportPath);
  const loadedExport = await loadExport(
    createReadStream(absolutePath, 'utf8'),
    bounds,
  );
  for (const warning of loadedExport.warnings) {
    console.error(warning);
  }

  await runReplay(loadedExport, intervalMinutes, event =>
    console.log(JSON.stringify(event)),
  );
}

function reportError(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(message.replaceAll('\n', ' '));
  process.exitCode = 1;
}

// A reader such as `head` closes the pipe when it has read enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    reportError(error);
  }
  process.exit();
});

replayExport().catch(reportError);
