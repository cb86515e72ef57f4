import { LOW_BATTERY_LEVEL } from '../constants/index.js';

export const isBatteryLow = battery => battery !== null && battery < LOW_BATTERY_LEVEL;
