import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { APPLE_PRIVATE_KEY, createEnvironment } from '../support/productionEnvironment.js';

it('names every missing or invalid variable, and no value', () => {
  const environment = createEnvironment({
    SECRET_KEY: 'too-short',
    APPLE_PRIVATE_KEY: 'not-a-key',
    GOOGLE_CLIENT_ID: '',
  });

  expect(() => loadConfig(environment)).toThrow(
    /^(?!.*(too-short|not-a-key)).*SECRET_KEY.*APPLE_PRIVATE_KEY.*GOOGLE_CLIENT_ID \(required\)$/,
  );
});

it('has no default model', () => {
  expect(loadConfig(createEnvironment()).model).toBeNull();
});

it('requires MODEL_NAME with MODEL_BASE_URL', () => {
  const environment = createEnvironment({ MODEL_BASE_URL: 'https://model.example/v1' });

  expect(() => loadConfig(environment)).toThrow('MODEL_NAME');
});

it('accepts a private key written on one line', () => {
  const environment = createEnvironment({
    APPLE_PRIVATE_KEY: APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
  });

  expect(loadConfig(environment).apple.privateKey.asymmetricKeyType).toBe('ec');
});
