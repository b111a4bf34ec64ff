import {parseConfig} from '~adapters/config';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_APP_ID: 'app-id',
  FIREBASE_PROJECT_ID: 'project-id',
  SERVER_URL: 'https://crewslip.test/',
  TERMS_URL: 'https://crewslip.test/terms',
  PRIVACY_URL: 'https://crewslip.test/privacy',
  SUBSCRIPTION_PRODUCT_ID: 'crewslip_plan',
};

test('removes the trailing slash of SERVER_URL', () => {
  expect(parseConfig(ENVIRONMENT).serverUrl).toBe('https://crewslip.test');
});

test('names every missing or invalid variable', () => {
  const environment = {
    ...ENVIRONMENT,
    FIREBASE_API_KEY: undefined,
    SERVER_URL: 'http://crewslip.test',
    TERMS_URL: '',
  };

  expect(() => parseConfig(environment)).toThrow(
    'invalid .env (see .env.example): FIREBASE_API_KEY is not set; SERVER_URL must be an https URL; TERMS_URL is not set',
  );
});
