import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { customerChangesSchema, newCustomerSchema, customerQuerySchema } from '@pourpace/shared/schemas/customers';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createCustomer, deleteCustomer, getCustomer, listCustomers, updateCustomer } from './customers.service.ts';

export function createCustomersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/customers', requirePermission('customers:read'), async (request, response) => {
    const query = customerQuerySchema.parse(request.query);
    response.json(await listCustomers(context, getCurrentUser(request), query));
  });

  router.post('/customers', requirePermission('customers:write'), async (request, response) => {
    const input = newCustomerSchema.parse(request.body);
    response.status(201).json(await createCustomer(context, getCurrentUser(request), input));
  });

  router.get('/customers/:id', requirePermission('customers:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getCustomer(context, getCurrentUser(request), id));
  });

  router.patch('/customers/:id', requirePermission('customers:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = customerChangesSchema.parse(request.body);
    response.json(await updateCustomer(context, getCurrentUser(request), id, changes));
  });

  router.delete('/customers/:id', requirePermission('customers:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteCustomer(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  return router;
}
