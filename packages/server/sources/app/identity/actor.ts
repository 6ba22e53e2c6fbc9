import type { Role } from '@gateway/contract';

/** The caller, with the rights that the database held when the call arrived. */
export interface Actor {
    id: string;
    email: string;
    role: Role;
    groupIds: string[];
    recentModelIds: string[];
}
