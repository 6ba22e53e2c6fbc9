import type { Api } from '@/api/api';
import { healthRoutes } from '@/api/healthRoutes';
import { modelRoutes } from '@/api/modelRoutes';
import { userRoutes } from '@/api/userRoutes';
import { webAppRoutes } from '@/api/webAppRoutes';
import type { Services } from '@/services';

export const ROUTES: ((api: Api, services: Services) => unknown)[] = [
    healthRoutes,
    userRoutes,
    modelRoutes,
    webAppRoutes,
];
