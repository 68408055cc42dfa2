export function createFakeAuthentication() {
  return { authenticate: jest.fn(async () => true) };
}
