import { createContext, useContext } from 'react';
import type { Plot } from './scale';

export interface ScrubbedPlot extends Plot {
  selected: number;
}

export const PlotContext = createContext<ScrubbedPlot | null>(null);

/** For a mark inside a `Chart`. */
export function usePlot(): ScrubbedPlot {
  return useContext(PlotContext) as ScrubbedPlot;
}
