import { createApp } from './app';
import { migrate } from './database/migrate';
import { createLog } from './log';
import { serve } from './serve';
import { createServices } from './services';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const log = createLog('info');
await migrate(settings.DATABASE_URL, log);

const services = createServices(settings, log);
await serve(createApp(services), services);
