import { format } from 'node:util';

// A test that expects an error replaces the implementation: jest.spyOn(console, 'error').
let messages;

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => messages.push(format(...args)));
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console.error: ${messages.join('\n')}`);
});
