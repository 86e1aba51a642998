import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Starts the development API on a database of its own and waits until it serves data. */
export async function startApiServer({ port, databaseName, sourceDirectory = '' }) {
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', '--database-name', databaseName], {
    cwd: 'server',
    env: {
      ...process.env,
      API_HOST: '127.0.0.1',
      API_PORT: String(port),
      SOURCE_DATA_DIRECTORY: sourceDirectory,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  while (!(await isHealthy(url))) {
    const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
    if (exitStatus !== null) throw new Error(`The API on port ${port} exited with ${exitStatus}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    async stopServer() {
      serverProcess.kill();
      await exit;
    },
  };
}
