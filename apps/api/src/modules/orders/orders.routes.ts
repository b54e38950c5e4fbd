import { idParamsSchema } from '@pourpace/shared/schemas/common';
import {
  newOrderSchema,
  orderChangesSchema,
  orderQuerySchema,
  orderVersionSchema,
} from '@pourpace/shared/schemas/orders';
import { pourChangeQuerySchema, pourChangeSchema } from '@pourpace/shared/schemas/pour-changes';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { listOrderLoads } from '../loads/loads.queries.ts';
import { getOrder, listOrders } from './orders.queries.ts';
import { cancelOrder, confirmOrder, createOrder, repeatOrder, updateOrder } from './orders.service.ts';
import { changePour } from './rescheduling.service.ts';

export function createOrdersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/orders', requirePermission('orders:read'), async (request, response) => {
    const query = orderQuerySchema.parse(request.query);
    response.json(await listOrders(context.db, getCurrentUser(request), query));
  });

  router.post('/orders', requirePermission('orders:write'), async (request, response) => {
    const input = newOrderSchema.parse(request.body);
    response.status(201).json(await createOrder(context, getCurrentUser(request), input));
  });

  router.get('/orders/:id', requirePermission('orders:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getOrder(context.db, getCurrentUser(request), id));
  });

  router.patch('/orders/:id', requirePermission('orders:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = orderChangesSchema.parse(request.body);
    response.json(await updateOrder(context, getCurrentUser(request), id, changes));
  });

  router.post('/orders/:id/confirm', requirePermission('orders:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const version = orderVersionSchema.parse(request.body ?? {});
    response.json(await confirmOrder(context, getCurrentUser(request), id, version));
  });

  router.post('/orders/:id/cancel', requirePermission('orders:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const version = orderVersionSchema.parse(request.body ?? {});
    response.json(await cancelOrder(context, getCurrentUser(request), id, version));
  });

  router.post('/orders/:id/repeat', requirePermission('orders:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.status(201).json(await repeatOrder(context, getCurrentUser(request), id));
  });

  router.post('/orders/:id/reschedule', requirePermission('orders:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pourChangeQuerySchema.parse(request.query);
    const change = pourChangeSchema.parse(request.body);
    response.json(await changePour(context, getCurrentUser(request), id, change, query));
  });

  router.get('/orders/:id/loads', requirePermission('loads:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(createSinglePage(await listOrderLoads(context.db, getCurrentUser(request), id)));
  });

  return router;
}
