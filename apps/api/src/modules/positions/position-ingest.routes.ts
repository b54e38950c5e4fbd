import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createPositionIngestRouter: (context: ServerContext) => Router = () => Router(); // TODO
