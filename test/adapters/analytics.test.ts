import { createHttpAnalytics } from '@/services/native/analytics';

const ANALYTICS_URL = 'https://analytics.invalid/events';

describe('createHttpAnalytics', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn(async () => ({ ok: true }));
  });

  it('posts the event name alone, without cookies', () => {
    createHttpAnalytics(ANALYTICS_URL).track('entry_created');

    expect(fetch).toHaveBeenCalledWith('https://analytics.invalid/events', {
      method: 'POST',
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json' },
      body: '{"name":"entry_created"}',
    });
  });

  it.each([undefined, ''])('sends nothing when url is %j', (url) => {
    createHttpAnalytics(url).track('screen_view');

    expect(fetch).not.toHaveBeenCalled();
  });

  it('does not resend a failed event with the next one', async () => {
    const analytics = createHttpAnalytics(ANALYTICS_URL);
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    analytics.track('import_done');
    await new Promise((resolve) => setTimeout(resolve));
    analytics.track('screen_view');

    expect(fetch.mock.calls.map(([, request]) => request.body)).toEqual([
      '{"name":"import_done"}',
      '{"name":"screen_view"}',
    ]);
  });
});
