import { hasPermission, type Permission } from '@pourpace/shared/rules/permissions';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context.ts';
import { authenticateToken, hasCompany, type Account, type CurrentUser } from '../modules/auth/accounts.ts';
import { ApiError } from './api-error.ts';

const accountsByRequest = new WeakMap<Request, Account>();

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ApiError('invalid_token', 'The Authorization header has no bearer token');
  return token;
}

export function requireAuthentication(context: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    accountsByRequest.set(request, await authenticateToken(context, getBearerToken(request)));
    next();
  };
}

/** The signed-in account, which has no company before Company setup. */
export function getCurrentAccount(request: Request): Account {
  const account = accountsByRequest.get(request);
  if (!account) throw new Error(`Route ${request.path} is mounted before requireAuthentication`);
  return account;
}

/** The signed-in member of a company. */
export function getCurrentUser(request: Request): CurrentUser {
  const account = getCurrentAccount(request);
  if (!hasCompany(account)) throw new ApiError('forbidden', 'The account has no company; call POST /company first');
  return account;
}

export function requirePermission(permission: Permission): RequestHandler {
  return (request: Request, _response: Response, next: NextFunction) => {
    const { role } = getCurrentUser(request);
    if (!hasPermission(role, permission))
      throw new ApiError('forbidden', `Role ${role} lacks permission ${permission}`);
    next();
  };
}
