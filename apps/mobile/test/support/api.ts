import { createApiClient, getBody } from '../../../api/test/support/api-client.ts';

/** The real API that all test files share. Each test creates its own company in it. */
export const api = {
  url: process.env.TEST_API_URL,
  async inviteFirstAdmin(email) {
    const { code } = await getBody(createApiClient(process.env.TEST_OPERATOR_URL).post('/first-admins', { email }));
    return code;
  },
};
