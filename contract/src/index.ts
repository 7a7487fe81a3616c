export * from './chat';
export * from './entitlement';
export * from './errors';
export * from './identification';
export * from './limits';
export * from './measurements';
export * from './rangeHint';
export * from './species';
