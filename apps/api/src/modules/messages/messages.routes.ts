import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createMessagesRouter: (context: ServerContext) => Router = () => Router(); // TODO
