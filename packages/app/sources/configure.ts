// Imported before anything else: styles and schemas read these settings as their modules load.
import '@/theme/unistyles';
import { config } from 'zod';

// Zod otherwise probes for eval, which the web build's content security policy forbids.
config({ jitless: true });
