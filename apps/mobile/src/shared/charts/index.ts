export * from './Chart';
export * from './ChartLegend';
export { ChartBand, ChartBars, ChartDot, ChartLine } from './marks';
export { valuesOf, type Values } from './scale';
