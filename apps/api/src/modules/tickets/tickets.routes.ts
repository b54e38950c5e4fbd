import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createTicketsRouter: (context: ServerContext) => Router = () => Router(); // TODO
