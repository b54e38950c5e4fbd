import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createTestStandardsRouter: (context: ServerContext) => Router = () => Router(); // TODO
