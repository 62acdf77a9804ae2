import { generateEmail, generateMobile } from '../../../dev/fixtures/accounts';

export function buildApplication(estateId, overrides = {}) {
  return {
    estateId,
    name: 'Nurul Aisyah',
    email: generateEmail(),
    block: '12',
    unitNumber: '05-12',
    role: 'tenant',
    ...overrides,
  };
}

/** Signs in and registers through the public routes, with the codes from the outbox. */
export function createSignInDriver(api) {
  const anonymous = api.createClient();
  const readCode = (to) => /\d{6}/.exec(api.outbox.listMessages(to)[0].text)[0];
  const verifyCode = (identifier, code) =>
    anonymous.post('/auth/verify', {
      identifier,
      code,
      device: { platform: 'android', name: 'Pixel 9' },
    });
  async function requestCode(identifier) {
    await anonymous.post('/auth/code', { identifier });
    return readCode(identifier);
  }
  async function signIn(identifier) {
    return (await verifyCode(identifier, await requestCode(identifier))).body;
  }
  const getProfile = async (credential) => (await api.createClient(credential).get('/me')).body;
  /** Resolves to the pending resident's profile and tokens. */
  async function registerResident(estateId, { mobile = generateMobile(), ...overrides } = {}) {
    const { body: tokens } = await anonymous.post('/residents', {
      ...(await signIn(mobile)),
      ...buildApplication(estateId, overrides),
    });
    return { ...tokens, ...(await getProfile(tokens)) };
  }
  return { anonymous, getProfile, readCode, registerResident, requestCode, signIn, verifyCode };
}
