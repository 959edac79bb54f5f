import { createServer } from 'node:http';
import express, { type RequestHandler } from 'express';
import { fakeGenerator } from '../../../test/fake-generator';
import { listen } from '../../../test/listen';
import { startTestServer } from '../../../test/test-server';
import { createLog } from '../../log';
import { closeServer } from '../../serve';
import { generateSchedule } from '../generate-schedule';
import type { Answer } from './answer';
import { modelGenerator } from './model-generator';

const prompt = 'Make a pot of tea';
const step = { track: 'Tea', seconds: 180, variable: false, after: [], uses: [] };

const tea: Answer = {
  title: 'Tea',
  category: 'cooking',
  timing: 'asap',
  anchor: null,
  equipment: [],
  steps: [
    { ...step, key: 'boil', name: 'Boil' },
    { ...step, key: 'steep', name: 'Steep', after: ['boil'] },
  ],
  assumptions: [],
  unrecognised: [],
};

const FALLBACK = { draft: { schedule: { tracks: [{ name: 'Chicken' }, { name: 'Beans' }] } } };

function saying(answer: Answer | string): RequestHandler {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return (_request, response) => response.json({ choices: [{ message: { content } }] });
}

const complete = jest.fn();
const modelServer = createServer(express().post('/v1/chat/completions', express.json(), complete));
let url: string;

const generator = (path = '') =>
  modelGenerator({ url: url + path, name: 'small' }, fakeGenerator, createLog('silent'));
const lastRequest = () => complete.mock.lastCall[0].body;

beforeAll(async () => {
  url = `http://${await listen(modelServer)}`;
});
beforeEach(() => {
  complete.mockReset().mockImplementation(saying(tea));
});
afterAll(() => {
  modelServer.closeAllConnections();
  return closeServer(modelServer);
});

test('a server with MODEL_URL and MODEL_NAME answers from that model', async () => {
  const server = await startTestServer({ environment: { MODEL_URL: url, MODEL_NAME: 'small' } });
  const { api } = await server.signIn();

  const { body } = await api.post('/ai/generate').send({ prompt });

  await server.stop();
  expect(body.schedule.steps).toMatchObject([{ name: 'Boil' }, { name: 'Steep' }]);
});

test('the request names the model and holds it to a JSON schema', async () => {
  await generateSchedule(generator(), { prompt });

  expect(lastRequest()).toMatchObject({
    model: 'small',
    messages: [{ role: 'system' }, { role: 'user', content: prompt }],
    response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
  });
});

test.each(['/', '/v1', '/v1/chat/completions'])('the address may end in %s', async (path) => {
  await generateSchedule(generator(path), { prompt });

  expect(complete).toHaveBeenCalledTimes(1);
});

test('the draft says that a model wrote it', async () => {
  const { assumptions } = await generateSchedule(generator(), { prompt });

  expect(assumptions).toEqual([expect.stringContaining('A language model drafted')]);
});

test('a model that links to a missing step is told so', async () => {
  complete.mockImplementationOnce(saying({ ...tea, steps: tea.steps.slice(1) }));

  await generateSchedule(generator(), { prompt });

  expect(lastRequest().messages[0].content).toContain('"Steep" comes after "boil"');
});

test('a model that twice answers in prose is not understood', async () => {
  complete.mockImplementation(saying('First, boil the kettle.'));

  await expect(generateSchedule(generator(), { prompt })).rejects.toThrow('try rephrasing');
});

test('the fallback answers when the model is down', async () => {
  complete.mockImplementation((_request, response) => response.sendStatus(503));
  const deadline = new AbortController().signal;

  expect(await generator().draft({ prompt, faults: [], deadline })).toMatchObject(FALLBACK);
});

test('the fallback answers when the deadline passes first', async () => {
  const timeLimit = new AbortController();
  complete.mockImplementation(() => timeLimit.abort());

  const attempt = await generator().draft({ prompt, faults: [], deadline: timeLimit.signal });

  expect(attempt).toMatchObject(FALLBACK);
});
