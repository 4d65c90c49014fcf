import type {Charts} from '../charts';

export const charts: Charts = {
  async loadSurface() {
    // Metro evaluates a module on its first require().
    const {PieSurface}: typeof import('./PieSurface') = require('./PieSurface');
    return PieSurface;
  },
};
