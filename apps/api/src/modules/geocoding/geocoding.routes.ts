import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createGeocodingRouter: (context: ServerContext) => Router = () => Router(); // TODO
