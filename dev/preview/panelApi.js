import express from 'express';
import pick from 'lodash-es/pick.js';
import { z } from 'zod';
import { readMailbox } from '../backend/mailbox.js';

const VISIBLE_LOCK_KEYS = [
  'serial',
  'isPaired',
  'state',
  'battery',
  'isInRange',
  'isResponding',
  'isShackleOpen',
];

const clockSchema = z.object({ offsetMs: z.int() });

const lockCommandSchema = z.union([
  z.object({
    method: z.enum(['setInRange', 'setResponding', 'setShackleOpen']),
    value: z.boolean(),
  }),
  z.object({ method: z.literal('setBattery'), value: z.int() }),
  z.object({ method: z.literal('enterCode'), value: z.string() }),
  z.object({ method: z.literal('closeByHand') }),
]);

const parseBody = schema => (request, response, next) => {
  const { data, error } = schema.safeParse(request.body);
  if (error) {
    response.status(400).type('text').send(z.prettifyError(error));
    return;
  }
  request.body = data;
  next();
};

/** The routes through which the dev panel reads and changes what all phones share. */
const createPanelApi = ({ clock, locksBySerial }) => {
  const router = express.Router().use(express.json());

  router.get('/mailbox', (_request, response) => response.json(readMailbox()));

  router.get('/locks', (_request, response) =>
    response.json(
      [...locksBySerial.values()].map(lock => pick(lock.getState(), VISIBLE_LOCK_KEYS)),
    ),
  );

  router.post('/locks/:serial', parseBody(lockCommandSchema), ({ params, body }, response) => {
    const lock = locksBySerial.get(params.serial);
    if (!lock) {
      response.sendStatus(404);
      return;
    }
    response.json({ result: lock[body.method](body.value) });
  });

  router.post('/clock', parseBody(clockSchema), ({ body }, response) => {
    clock.setOffset(body.offsetMs);
    response.json(body);
  });

  return router;
};

export { createPanelApi };
