export type { EstimateErrorCode, MeasurementMode, PackEstimate } from './calculation';
export * from './estimatePacks';
export * from './measurements';
export { getDefaultUnitSystem, type UnitSystem } from './units';
