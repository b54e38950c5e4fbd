import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

export const createCertificatesRouter: (context: ServerContext) => Router = () => Router(); // TODO
