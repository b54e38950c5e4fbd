import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createSsoRouter: (context: ServerContext) => Router = () => Router(); // TODO
