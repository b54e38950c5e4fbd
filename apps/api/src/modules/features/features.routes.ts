import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createFeaturesRouter: (context: ServerContext) => Router = () => Router(); // TODO
