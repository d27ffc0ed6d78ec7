import type { Routes } from '../http/router';
import { serverRoutes } from './server';

export const routes: Routes[] = [serverRoutes];
