export * from './columns.js';
export * from './cvTables.js';
export * from './operationalTables.js';
export * from './userTables.js';
