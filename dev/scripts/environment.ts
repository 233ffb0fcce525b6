import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

process.loadEnvFile(path.join(ROOT_DIRECTORY, 'dev/.env'));

export const databaseUrl = String(process.env.DATABASE_URL);
export const apiHost = String(process.env.API_HOST);
export const apiPort = Number(process.env.API_PORT);
export const metroPort = Number(process.env.METRO_PORT);
export const previewPort = Number(process.env.PREVIEW_PORT);
export const apiUrl = `http://localhost:${apiPort}`;
