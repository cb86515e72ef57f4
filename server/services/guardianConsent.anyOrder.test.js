import { SECOND_MS } from '@lanterne/shared/constants';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { minorScene, trackedMinorScene } from '../test/minorScenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

// A witness that knows only the consent log. It notes each fix of a minor that is stored while the
// last word in the log is anything but the minor's confirmation.
beforeAll(() =>
  server.pool.query(`
    CREATE TABLE unconsented_fixes (participant_id uuid);
    CREATE FUNCTION witness_fix() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO unconsented_fixes SELECT id FROM participants
      WHERE id = NEW.participant_id AND is_minor AND 'confirmed' IS DISTINCT FROM (
        SELECT type FROM consent_records WHERE participant_id = NEW.participant_id
          AND type NOT IN ('given', 'link_made', 'link_replaced') ORDER BY id DESC LIMIT 1);
      RETURN NULL;
    END $$;
    CREATE TRIGGER witnessed AFTER INSERT ON fixes FOR EACH ROW EXECUTE FUNCTION witness_fix()`),
);

const tryUpload = ({ minor }, fix = minor.fix()) => minor.send('uploadFixes', { fixes: [fix] });

// What is known is `{ isMinor, guardian, hasAgreed, isLinkOpen }`. `guardian` is 'yes', 'no' or null.
const NO = { guardian: 'no', hasAgreed: false };
const linkWorks = known => known.isMinor && known.isLinkOpen;

/** Each call, and what it should change. */
const CALLS = {
  agreeWithoutConfirming: [
    ({ minor }) => minor.send('giveConsent', { id: minor.id }),
    known => !known.isMinor && { hasAgreed: true },
  ],
  confirm: [
    scene => scene.confirm(),
    known => (!known.isMinor || known.guardian === 'yes') && { hasAgreed: true },
  ],
  decline: [
    ({ minor }) => minor.send('declineConsent', { id: minor.id }),
    () => ({ hasAgreed: false }),
  ],
  oldForm: [
    scene => scene.recordForm(),
    known => known.isMinor && !known.guardian && { guardian: 'yes' },
  ],
  newForm: [
    scene => scene.recordForm({ isSignedSince: true }),
    known => known.isMinor && { guardian: 'yes' },
  ],
  organizerWithdraws: [
    ({ hq }) => hq('withdrawGuardianConsent'),
    known => known.isMinor && known.guardian === 'yes' && { ...NO, isLinkOpen: false },
  ],
  linkIsReplaced: [
    ({ hq }) => hq('createGuardianLink', { serverUrl: server.url }),
    known => known.isMinor && { isLinkOpen: false },
  ],
  guardianAgrees: [
    ({ link }) => link.send('agree'),
    known => linkWorks(known) && { guardian: 'yes' },
  ],
  guardianRefuses: [({ link }) => link.send('refuse'), known => linkWorks(known) && NO],
  guardianWithdraws: [
    ({ link }) => link.send('withdraw'),
    known => linkWorks(known) && known.guardian && NO,
  ],
  markedAdult: [
    ({ hq }) => hq('updateParticipant', { isMinor: false }),
    () => ({ isMinor: false }),
  ],
  markedMinor: [
    ({ hq }) => hq('updateParticipant', { isMinor: true }),
    known => !known.isMinor && { isMinor: true, hasAgreed: false },
  ],
  positionsDeleted: [({ hq }) => hq('deletePositions'), () => ({ hasAgreed: false })],
  newPhone: [
    async scene => {
      await scene.hq('releaseBib');
      const { send } = await scene.event.signIn(scene.minor, 'another phone');
      scene.minor.send = send;
    },
    () => ({ hasAgreed: false }),
  ],
};

// Most calls end consent, so the two that lead to it are drawn more often.
const anyCall = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(CALLS)) },
  { weight: 1, arbitrary: fc.constantFrom('guardianAgrees', 'confirm') },
);

test(
  'in any order of calls, a fix is stored only while guardian and minor both agree',
  { timeout: 240_000 },
  async () => {
    let minorFixesStored = 0;

    async function play(names) {
      const scene = await minorScene(server);
      scene.link = await scene.makeLink();
      const known = { isMinor: true, guardian: null, hasAgreed: false, isLinkOpen: true };

      for (const name of names) {
        const [call, effect] = CALLS[name];
        await Promise.all([tryUpload(scene), call(scene), tryUpload(scene)]);
        Object.assign(known, effect(known));

        await server.pass(SECOND_MS);
        const fix = scene.minor.fix();
        await tryUpload(scene, fix);
        const isStored = (await scene.hq('listFixes')).body.some(({ seq }) => seq === fix.seq);
        expect(isStored).toBe(known.hasAgreed && (!known.isMinor || known.guardian === 'yes'));
        if (isStored && known.isMinor) minorFixesStored += 1;
      }
      expect((await server.pool.query('TABLE unconsented_fixes')).rows).toEqual([]);
    }

    const orders = fc.array(anyCall, { minLength: 8, maxLength: 16 });
    await fc.assert(fc.asyncProperty(orders, play), { seed: 3, numRuns: 40 });
    expect(minorFixesStored).toBeGreaterThan(40);
  },
);

test('an upload that read the consent just before a withdrawal stores nothing', async () => {
  const scene = await trackedMinorScene(server);
  const fixesBefore = await scene.hq('listFixes');
  const waitingForLock = () =>
    expect.poll(async () => {
      const { rowCount } = await server.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rowCount;
    });

  const gate = await server.pool.connect();
  await gate.query('BEGIN');
  await gate.query('SELECT FROM participants WHERE id = $1 FOR UPDATE', [scene.minor.id]);
  const withdrawal = scene.link.send('withdraw');
  await waitingForLock().toBe(1);
  const upload = tryUpload(scene);
  await waitingForLock().toBe(2);
  await gate.query('COMMIT').finally(() => gate.release());
  await withdrawal;

  expect((await upload).status).toBe(403);
  expect(await scene.hq('listFixes')).toEqual(fixesBefore);
});
