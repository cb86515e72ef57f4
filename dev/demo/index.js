import { setTimeout as sleep } from 'node:timers/promises';
import { FIX_EVERY_MS } from '@lanterne/shared/constants';
import { startGranFondo } from './granFondo.js';
import { prepareTrailRun } from './trailRun.js';

const TURNS = 40;

/** Fills the server with the two demo events, and keeps their simulated phones reporting. */
export async function startDemo(server, fieldSize) {
  const granFondo = await startGranFondo(server, fieldSize);
  const takeTurn = turn =>
    Promise.all(
      granFondo.phones.filter((_, index) => index % TURNS === turn).map(report => report()),
    );

  async function reportAll() {
    for (let turn = 0; turn < TURNS; turn += 1) await takeTurn(turn);
  }

  let isRunning = true;
  async function keepReporting() {
    for (let turn = 0; isRunning; turn = (turn + 1) % TURNS) {
      await Promise.all([takeTurn(turn).catch(console.error), sleep(FIX_EVERY_MS / TURNS)]);
    }
  }

  await reportAll();
  const trailRun = await prepareTrailRun(server);
  const reporting = keepReporting();

  return {
    events: [granFondo, trailRun],
    putTrailRunBack: trailRun.putBack,
    /** Moves the clock on, and the field with it. Keep each step below the signal-loss limit. */
    async advance(ms) {
      await server.pass(ms);
      await reportAll();
    },
    stop() {
      isRunning = false;
      return reporting;
    },
  };
}
