export { expect, type Page } from '@playwright/test';
export * from './api';
export { captureScreen } from './captureScreen';
export { allowConsoleError } from './consoleErrors';
export { test } from './fixtures';
export * from './network';
export { API_URL } from './servers';
export { signIn } from './session';
