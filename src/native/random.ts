// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../services/system';

const SEED_COUNT = 2 ** 31;

export const random: RandomSource = {
  createId: () => createUuid(),
  createSeed: () => Math.floor(Math.random() * SEED_COUNT),
};
