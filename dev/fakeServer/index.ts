export { SIGN_IN_CODE } from './accountRoutes';
export { FakeConnection, type Fault } from './FakeConnection';
export type { TeamRow } from './FakeDatabase';
export { FakeServer } from './FakeServer';
export * from './faults';
