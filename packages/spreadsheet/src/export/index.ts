export type * from './exportSource';
