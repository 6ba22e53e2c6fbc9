export * from './audit';
export * from './conversations';
export * from './identity';
export * from './models';
export * from './policies';
export * from './tenant';
