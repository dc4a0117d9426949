import type { Clock } from '../types';

export const clock: Clock = {
  getCurrentTime: () => new Date(),
};
