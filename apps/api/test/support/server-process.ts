// Runs a test server until its parent process disconnects. A second listener stands in for `npm run create-admin`.
import { once } from 'node:events';
import express from 'express';
import { startTestServer } from './test-server.ts';

const server = await startTestServer();
const operator = express()
  .post('/first-admins', express.json(), async (request, response) => {
    response.json({ code: await server.inviteFirstAdmin(request.body.email) });
  })
  .listen(0, '127.0.0.1');
await once(operator, 'listening');
process.send({ url: server.url, operatorUrl: `http://127.0.0.1:${operator.address().port}` });

await once(process, 'disconnect');
operator.close();
await server.close();
