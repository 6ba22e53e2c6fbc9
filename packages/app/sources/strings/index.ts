import { activity } from './activity';
import { admin } from './admin';
import { assistants } from './assistants';
import { chat } from './chat';
import { common } from './common';
import { insights } from './insights';
import { policies } from './policies';
import { settings } from './settings';
import { shell } from './shell';
import { signIn } from './signIn';

export const strings = { activity, admin, assistants, chat, common, insights, policies, settings, shell, signIn };
