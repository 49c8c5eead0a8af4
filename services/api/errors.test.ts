import { ApiError, getErrorMessage } from './errors';

const BODY = { code: 'invalid_input', message: 'Check the form' };

it.each([
  ['No connection', new ApiError('connection')],
  ['No connection', new ApiError('timeout')],
  ['Check the form', new ApiError('http', { status: 400, body: BODY })],
  [
    'Too short',
    new ApiError('http', { status: 400, body: { ...BODY, fields: { title: 'Too short' } } }),
  ],
  ['Something went wrong. Try again.', new TypeError('undefined is not a function')],
])('shows %j for %s', (expectedMessage, error) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
