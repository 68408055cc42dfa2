import type { Analytics } from '../analytics';

/** Posts the event name alone. Without `url` it sends nothing, and a failed request is dropped. */
export function createHttpAnalytics(url: string | undefined): Analytics {
  return {
    track(name) {
      if (!url) return;
      fetch(url, {
        method: 'POST',
        credentials: 'omit',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ name }),
      }).catch(() => {});
    },
  };
}
