import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createSamplesRouter: (context: ServerContext) => Router = () => Router(); // TODO
