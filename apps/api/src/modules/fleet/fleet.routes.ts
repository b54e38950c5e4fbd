import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createFleetRouter: (context: ServerContext) => Router = () => Router(); // TODO
