export * from './account';
export * from './deck';
export * from './insights';
export * from './jobs';
export * from './saved';
export * from './timestamps';
export * from './unlocks';
export * from './videoCv';
