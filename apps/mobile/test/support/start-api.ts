import { fork } from 'node:child_process';
import path from 'node:path';

/** Starts one real API for all test files, in a child process, because Jest's module loader cannot run it. */
export default async function startApi() {
  const apiProcess = fork(path.join(__dirname, '../../../api/test/support/server-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const { url, operatorUrl } = await new Promise((resolve, reject) => {
    apiProcess.once('message', resolve);
    apiProcess.once('exit', (code) => reject(new Error(`The test API exited with code ${code}`)));
  });
  globalThis.apiProcess = apiProcess;
  process.env.TEST_API_URL = url;
  process.env.TEST_OPERATOR_URL = operatorUrl;
}
