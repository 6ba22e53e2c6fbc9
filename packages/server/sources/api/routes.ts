import { alertRoutes } from '@/api/alertRoutes';
import type { Api } from '@/api/api';
import { assistantRoutes } from '@/api/assistantRoutes';
import { auditRoutes } from '@/api/auditRoutes';
import { authRoutes } from '@/api/authRoutes';
import { chatRoutes } from '@/api/chatRoutes';
import { completionRoutes } from '@/api/completionRoutes';
import { connectionRoutes } from '@/api/connectionRoutes';
import { conversationRoutes } from '@/api/conversationRoutes';
import { fileRoutes } from '@/api/fileRoutes';
import { healthRoutes } from '@/api/healthRoutes';
import { insightRoutes } from '@/api/insightRoutes';
import { modelRoutes } from '@/api/modelRoutes';
import { policyRoutes } from '@/api/policyRoutes';
import { userRoutes } from '@/api/userRoutes';
import { webAppRoutes } from '@/api/webAppRoutes';
import type { Services } from '@/services';

export const ROUTES: ((api: Api, services: Services) => unknown)[] = [
    completionRoutes,
    policyRoutes,
    conversationRoutes,
    chatRoutes,
    healthRoutes,
    authRoutes,
    auditRoutes,
    alertRoutes,
    insightRoutes,
    userRoutes,
    modelRoutes,
    fileRoutes,
    assistantRoutes,
    connectionRoutes,
    webAppRoutes,
];
