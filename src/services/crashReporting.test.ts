import { scrubEvent } from './crashReporting';

jest.mock('@sentry/react-native', () => ({}));

const event = {
  message: 'secret',
  user: { email: 'secret' },
  request: { headers: { Authorization: 'secret' } },
  extra: { body: 'secret' },
  breadcrumbs: [{ message: 'secret' }],
  exception: {
    values: [{ type: 'SyntaxError', value: 'secret', stacktrace: { frames: [{ function: 'parseDraft' }] } }],
  },
};

it('removes every field that can hold personal data', () => {
  expect(JSON.stringify(scrubEvent(event))).not.toContain('secret');
});

it('keeps the type and stack of the exception', () => {
  expect(scrubEvent(event).exception.values).toEqual([
    { type: 'SyntaxError', stacktrace: { frames: [{ function: 'parseDraft' }] } },
  ]);
});
