export function createFakeAuthentication() {
  return {
    authenticate: jest.fn(async () => 'authenticated'),
    setAppSwitcherProtection: jest.fn(),
  };
}
