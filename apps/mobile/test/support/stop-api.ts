import { once } from 'node:events';

export default async function stopApi() {
  globalThis.apiProcess.disconnect();
  await once(globalThis.apiProcess, 'exit');
}
