import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createImportsRouter: (context: ServerContext) => Router = () => Router(); // TODO
