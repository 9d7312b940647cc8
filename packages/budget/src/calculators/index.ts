export type { EstimateErrorCode, EstimateResult, MeasurementMode, PackEstimate } from './calculation';
export * from './estimatePacks';
export * from './measurements';
export { getDefaultUnitSystem } from './units';
export type { MeasurementUnit, UnitSystem } from './units';
