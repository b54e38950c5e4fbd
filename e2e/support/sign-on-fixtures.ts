import { enableSingleSignOn } from '../../apps/api/test/support/single-sign-on.ts';
import { test as baseTest } from './fixtures.ts';

/** Tests whose server has single sign-on for example.test. */
export const test = baseTest.extend({
  identityProvider: [
    async ({ server }, provide) => {
      const provider = await enableSingleSignOn(server, {
        app_redirect_uris: [`${process.env.PREVIEW_URL}/sign-on.html`],
      });
      await provide(provider);
      provider.close();
    },
    { auto: true },
  ],
});
