export * from './alerts';
export * from './audit';
export * from './conversations';
export * from './identity';
export * from './insights';
export * from './models';
export * from './policies';
export * from './tenant';
