import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createSpecimensRouter: (context: ServerContext) => Router = () => Router(); // TODO
