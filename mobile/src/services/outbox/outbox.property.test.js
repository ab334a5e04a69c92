import { commonErrors } from '@takkyu/core/common/errors.js';
import fc from 'fast-check';
import { createFakeStorage } from '../../../../test/fakes/storage.js';
import { scopeStorage } from '../scopeStorage';
import { openOutbox } from './outbox';

const GROUPS = ['first', 'second', 'third'];
const LATENCY_MS = 50;

const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('enqueue'),
    group: fc.constantFrom(...GROUPS),
    isRejected: fc.boolean(),
  }),
  fc.record({ type: fc.constant('wait'), durationMs: fc.constantFrom(10, LATENCY_MS, 5000) }),
  fc.record({ type: fc.constant('restart') }),
);
const faultArbitrary = fc.constantFrom('none', 'dropRequest', 'dropAcknowledgement');

/** An idempotent server behind a network that applies one of `faults` to each request. */
const createServer = (faults) => {
  const remainingFaults = [...faults];
  const storedIds = new Set();
  const send = async ({ id, isRejected }) => {
    const fault = remainingFaults.shift();
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (fault === 'dropRequest') throw commonErrors.offline();
    if (isRejected) throw commonErrors.forbidden();
    storedIds.add(id);
    if (fault === 'dropAcknowledgement') throw commonErrors.timeout();
  };
  return { storedIds, send };
};

const runScenario = async (steps, faults) => {
  const { storedIds, send } = createServer(faults);
  const options = {
    storage: scopeStorage(createFakeStorage(), 'outbox/'),
    senders: { note: { getKey: ({ id }) => id, getGroupKey: ({ group }) => group, send } },
  };
  const payloads = [];
  let outbox = await openOutbox(options);

  for (const { type, group, isRejected, durationMs } of steps) {
    if (type === 'enqueue') {
      payloads.push({ id: payloads.length, group, isRejected });
      await outbox.enqueueItem('note', payloads.at(-1));
    } else if (type === 'wait') {
      await jest.advanceTimersByTimeAsync(durationMs);
    } else {
      await outbox.close();
      outbox = await openOutbox(options);
      outbox.flush();
    }
  }
  await jest.runAllTimersAsync();
  return {
    payloads,
    storedPayloads: Array.from(storedIds, (id) => payloads[id]),
    remainingItems: outbox.listItems(),
  };
};

const checkScenarios = (assertResult) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 30, size: 'max' }),
      async (steps, faults) => assertResult(await runScenario(steps, faults)),
    ),
    { seed: 20270108, numRuns: 100 },
  );

test('every accepted item is stored once, in the order of its group', () =>
  checkScenarios(({ payloads, storedPayloads }) => {
    for (const group of GROUPS) {
      expect(storedPayloads.filter((payload) => payload.group === group)).toEqual(
        payloads.filter((payload) => payload.group === group && !payload.isRejected),
      );
    }
  }));

test('exactly the rejected items remain, marked as failed', () =>
  checkScenarios(({ payloads, remainingItems }) => {
    expect(remainingItems).toMatchObject(
      payloads
        .filter(({ isRejected }) => isRejected)
        .map((payload) => ({ payload, status: 'failed' })),
    );
  }));
