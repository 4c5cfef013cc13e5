import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readConfig } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db.example.com/quickfire',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'codes@example.com',
  SECRET_KEY: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
};
const INVALID_VARIABLES = {
  SMTP_URL: 'https://mail.example.com',
  SECRET_KEY: 'short',
  PUBLIC_URL: 'api.example.com',
  PORT: '70000',
  TRUSTED_PROXIES: 'everyone',
  TRAINER_EMAILS: 'trainer',
};

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  it(`names ${name} when it is missing`, () => {
    assert.throws(() => readConfig({ ...REQUIRED_VARIABLES, [name]: '' }), {
      message: `${name} is not set`,
    });
  });
}

for (const [name, value] of Object.entries(INVALID_VARIABLES)) {
  it(`names ${name} when it is "${value}"`, () => {
    assert.throws(
      () => readConfig({ ...REQUIRED_VARIABLES, [name]: value }),
      new RegExp(`${name} is invalid`),
    );
  });
}

it('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(readConfig(REQUIRED_VARIABLES).publicUrl, 'https://api.example.com');
});

it('normalizes each address of TRAINER_EMAILS', () => {
  const config = readConfig({
    ...REQUIRED_VARIABLES,
    TRAINER_EMAILS: 'A@example.com, b@example.com,',
  });
  assert.deepEqual(config.trainerEmails, ['a@example.com', 'b@example.com']);
});
