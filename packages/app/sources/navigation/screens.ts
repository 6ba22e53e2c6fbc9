import type { ComponentType } from 'react';
import { AccessScreen } from '@/screens/admin/AccessScreen';
import { ActivityScreen } from '@/screens/admin/ActivityScreen';
import { AdminScreen } from '@/screens/admin/AdminScreen';
import { ConnectionEditorScreen } from '@/screens/admin/ConnectionEditorScreen';
import { ConnectionSettingsScreen } from '@/screens/admin/ConnectionSettingsScreen';
import { ConnectionsScreen } from '@/screens/admin/ConnectionsScreen';
import { ModelEditorScreen } from '@/screens/admin/ModelEditorScreen';
import { PoliciesScreen } from '@/screens/admin/PoliciesScreen';
import { UsersScreen } from '@/screens/admin/UsersScreen';
import { AssistantEditorScreen } from '@/screens/assistants/AssistantEditorScreen';
import { AssistantsScreen } from '@/screens/assistants/AssistantsScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { SourceScreen } from '@/screens/chat/SourceScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { RouteName, ScreenProps } from './routes';

export const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
    Chat: ChatScreen,
    Source: SourceScreen,
    Assistants: AssistantsScreen,
    AssistantEditor: AssistantEditorScreen,
    Settings: SettingsScreen,
    Admin: AdminScreen,
    Policies: PoliciesScreen,
    Access: AccessScreen,
    Users: UsersScreen,
    ModelEditor: ModelEditorScreen,
    Connections: ConnectionsScreen,
    ConnectionEditor: ConnectionEditorScreen,
    ConnectionSettings: ConnectionSettingsScreen,
    Activity: ActivityScreen,
    Insights: InsightsScreen,
};
