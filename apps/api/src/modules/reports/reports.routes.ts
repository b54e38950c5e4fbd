import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createReportsRouter: (context: ServerContext) => Router = () => Router(); // TODO
