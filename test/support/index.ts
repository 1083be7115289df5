export { FakeApi } from './api/FakeApi';
export * from './api/responses';
export type { ServerData } from './api/serverData';
export type { Handlers } from './api/types';
export * from './builders';
export { device } from './device';
export * from './interactions';
export * from './renderApp';
export * from './storage';
