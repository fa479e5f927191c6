import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  for (const command of CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, {nothrow: true});
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(
    `Browser tests need one of these on PATH: ${CHROMIUM_COMMANDS.join(', ')}`,
  );
}
