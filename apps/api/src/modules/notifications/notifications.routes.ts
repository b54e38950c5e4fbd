import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createNotificationsRouter: (context: ServerContext) => Router = () => Router(); // TODO
