import supertest, { type Test } from 'supertest';

/** A running API and the operator's way to create a company's first admin. */
export interface ApiTarget {
  url: string;
  inviteFirstAdmin(email: string): Promise<string>;
}

type SendRequest = (path: string, body?: object) => Test;
export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest> & { url: string };

export function createApiClient(url: string, accessToken?: string): ApiClient {
  const agent = supertest.agent(url);
  if (accessToken) agent.auth(accessToken, { type: 'bearer' });
  return {
    url,
    get: (path) => agent.get(path),
    post: (path, body) => agent.post(path).send(body),
    put: (path, body) => agent.put(path).send(body),
    patch: (path, body) => agent.patch(path).send(body),
    delete: (path) => agent.delete(path),
  };
}

/** The body of a request that must succeed. */
export async function getBody<Body>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok) throw new Error(`${request.method} ${request.url} responded ${response.status}: ${response.text}`);
  return response.body;
}
