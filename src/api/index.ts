export * from './errorMessages';
export * from './errors';
export * from './generated';
export * from './pagedEndpoints';
