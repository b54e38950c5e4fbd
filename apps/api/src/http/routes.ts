import { Router } from 'express';
import type { ServerContext } from '../context.ts';
import { createAuthRouter } from '../modules/auth/auth.routes.ts';
import { createPasswordResetRouter } from '../modules/auth/password-reset.routes.ts';
import { createCertificatesRouter } from '../modules/certificates/certificates.routes.ts';
import { createCompanyRouter } from '../modules/company/company.routes.ts';
import { createCustomersRouter } from '../modules/customers/customers.routes.ts';
import { createDispatchRouter } from '../modules/dispatch/dispatch.routes.ts';
import { createFeaturesRouter } from '../modules/features/features.routes.ts';
import { createFleetRouter } from '../modules/fleet/fleet.routes.ts';
import { createGeocodingRouter } from '../modules/geocoding/geocoding.routes.ts';
import { createHealthRouter } from '../modules/health/health.routes.ts';
import { createImportsRouter } from '../modules/imports/imports.routes.ts';
import { createMessagesRouter } from '../modules/messages/messages.routes.ts';
import { createMixDesignsRouter } from '../modules/mix-designs/mix-designs.routes.ts';
import { createNotificationsRouter } from '../modules/notifications/notifications.routes.ts';
import { createOrdersRouter } from '../modules/orders/orders.routes.ts';
import { createPlantsRouter } from '../modules/plants/plants.routes.ts';
import { createPositionIngestRouter } from '../modules/positions/position-ingest.routes.ts';
import { createPositionsRouter } from '../modules/positions/positions.routes.ts';
import { createProfileRouter } from '../modules/profile/profile.routes.ts';
import { createReportsRouter } from '../modules/reports/reports.routes.ts';
import { createSamplesRouter } from '../modules/samples/samples.routes.ts';
import { createSitesRouter } from '../modules/sites/sites.routes.ts';
import { createSpecimensRouter } from '../modules/specimens/specimens.routes.ts';
import { createSsoRouter } from '../modules/sso/sso.routes.ts';
import { createTestStandardsRouter } from '../modules/test-standards/test-standards.routes.ts';
import { createTicketsRouter } from '../modules/tickets/tickets.routes.ts';
import { createTripStatusesRouter } from '../modules/trip-statuses/trip-statuses.routes.ts';
import { createStatusEventsRouter } from '../modules/trips/status-events.routes.ts';
import { createTripsRouter } from '../modules/trips/trips.routes.ts';
import { createTrucksRouter } from '../modules/trucks/trucks.routes.ts';
import { createUsersRouter } from '../modules/users/users.routes.ts';
import { requireAuthentication } from './authentication.ts';

export function createApiRouter(context: ServerContext): Router {
  const router = Router();

  router.use(createHealthRouter(context));
  router.use(createAuthRouter(context));
  router.use(createPasswordResetRouter(context));
  router.use(createFeaturesRouter(context));
  router.use(createSsoRouter(context));

  // Position ingest checks the user inside its one SQL statement.
  router.use(createPositionIngestRouter(context));

  router.use(requireAuthentication(context));
  router.use(createProfileRouter(context));
  router.use(createCompanyRouter(context));
  router.use(createUsersRouter(context));
  router.use(createPlantsRouter(context));
  router.use(createTrucksRouter(context));
  router.use(createCustomersRouter(context));
  router.use(createSitesRouter(context));
  router.use(createMixDesignsRouter(context));
  router.use(createGeocodingRouter(context));
  router.use(createImportsRouter(context));
  router.use(createOrdersRouter(context));
  router.use(createDispatchRouter(context));
  router.use(createTripStatusesRouter(context));
  router.use(createTripsRouter(context));
  router.use(createStatusEventsRouter(context));
  router.use(createTicketsRouter(context));
  router.use(createPositionsRouter(context));
  router.use(createFleetRouter(context));
  router.use(createMessagesRouter(context));
  router.use(createNotificationsRouter(context));
  router.use(createTestStandardsRouter(context));
  router.use(createSamplesRouter(context));
  router.use(createSpecimensRouter(context));
  router.use(createCertificatesRouter(context));
  router.use(createReportsRouter(context));

  return router;
}
