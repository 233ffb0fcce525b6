import { createTransposer } from '../theory/transposeSymbol';
import type { KeyChange } from '../theory/transposeSymbol';
import { mapSymbols } from './chartSymbols';
import type { Chart } from './types';

/** Moves every chord. For capo shapes, pass `getCapoShapeKey` as `targetKey`. */
export function transposeChart(chart: Chart, keyChange: KeyChange): Chart {
  return mapSymbols(chart, createTransposer(keyChange));
}
