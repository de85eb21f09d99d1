import type { Features } from "./features.ts";

export interface LinearModel {
  bias: number;
  /** The real value of one unit of `weights`. */
  scale: number;
  /** Indexed by feature hash modulo the length, which is a power of two. */
  weights: Int8Array | Float64Array;
}

/** Returns the log-odds that `features` belong to the model's positive class. */
export function scoreFeatures(model: LinearModel, features: Features): number {
  const indexMask = model.weights.length - 1;
  let score = model.bias;
  for (const group of features) {
    let weightSum = 0;
    for (const hash of group) weightSum += model.weights[hash & indexMask] ?? 0;
    if (group.length > 0) score += (weightSum * model.scale) / Math.sqrt(group.length);
  }
  return score;
}
