import { expect, it } from 'vitest';
import { standIn } from '../src/stand-in/scripted-coach';
import { aRequest, post } from './support/requests';
import { testServer } from './support/servers';

it('follows the request’s script, or else the default', async () => {
  const { url } = await testServer(standIn('402'));
  const under = (script: string) => post(url, aRequest(), { 'x-stand-in': script });
  expect((await post(url, aRequest())).outcome).toBe('402 quota_spent');
  expect((await under('500')).outcome).toBe('500 internal');
  expect((await under('delay=20')).outcome).toBe('200');
  expect((await under('unsafe')).reply.safetyConcern).toContain('Sample');
  expect((await under('dance')).outcome).toBe('400 invalid_request');
  expect(() => standIn('dance')).toThrow('STAND_IN must be');
});
