import type { Features } from "./features.ts";
import { scoreFeatures, type LinearModel } from "./linearModel.ts";

export interface Example {
  features: Features;
  isPositive: boolean;
  weight: number;
}

const EPOCH_COUNT = 8;
const LEARNING_RATE = 0.25;
const L2_PENALTY = 0.001;
// AdaGrad's initial sum of squared gradients; it limits the first step of a rare feature.
const INITIAL_ACCUMULATOR = 0.3;
const SHUFFLE_SEED = 1;
const MAX_INT8 = 127;

/** Returns a Park-Miller generator, so that the same rows always give the same weights. */
function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 0x7fffffff);
}

function shuffleExamples(examples: Example[], getRandom: () => number): Example[] {
  return examples
    .map((example) => ({ example, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ example }) => example);
}

function quantizeModel({ bias, weights }: LinearModel): LinearModel {
  let maxMagnitude = Number.EPSILON;
  for (const weight of weights) maxMagnitude = Math.max(maxMagnitude, Math.abs(weight));
  const scale = maxMagnitude / MAX_INT8;
  return { bias, scale, weights: Int8Array.from(weights, (weight) => Math.round(weight / scale)) };
}

/** Fits L2-regularized logistic regression with AdaGrad and returns 8-bit weights. */
export function trainLinearModel(examples: Example[], weightCount: number): LinearModel {
  const weights = new Float64Array(weightCount);
  const accumulators = new Float64Array(weightCount).fill(INITIAL_ACCUMULATOR);
  const model: LinearModel = { bias: 0, scale: 1, weights };
  const getRandom = createRandomGenerator(SHUFFLE_SEED);
  let biasAccumulator = INITIAL_ACCUMULATOR;

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { features, isPositive, weight } of shuffleExamples(examples, getRandom)) {
      const probability = 1 / (1 + Math.exp(-scoreFeatures(model, features)));
      const error = (probability - Number(isPositive)) * weight;
      biasAccumulator += error ** 2;
      model.bias -= (LEARNING_RATE * error) / Math.sqrt(biasAccumulator);
      for (const group of features) {
        const lossGradient = error / Math.sqrt(group.length);
        for (const hash of group) {
          const index = hash & (weightCount - 1);
          const currentWeight = weights[index] ?? 0;
          const gradient = lossGradient + L2_PENALTY * currentWeight;
          const accumulator = (accumulators[index] ?? 0) + gradient ** 2;
          accumulators[index] = accumulator;
          weights[index] = currentWeight - (LEARNING_RATE * gradient) / Math.sqrt(accumulator);
        }
      }
    }
  }
  return quantizeModel(model);
}
