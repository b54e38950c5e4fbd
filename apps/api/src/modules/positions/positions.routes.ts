import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createPositionsRouter: (context: ServerContext) => Router = () => Router(); // TODO
