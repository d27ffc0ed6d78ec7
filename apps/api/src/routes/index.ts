import type { Routes } from '../http/router';
import { serverRoutes } from './server';
import { linkRoutes } from './links';
import { mediaRoutes } from './media';

export const routes: Routes[] = [mediaRoutes, linkRoutes, serverRoutes];
