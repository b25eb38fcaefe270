import { onTestFinished } from 'vitest';

/** Opens a user's notification stream. `next` gives each event, or null once it has ended. */
export async function openNotificationStream(url: string, token: string) {
  const response = await fetch(`${url}/notifications/stream`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const reader = response
    .body!.pipeThrough(new TextDecoderStream())
    .getReader();
  onTestFinished(() => reader.cancel().catch(() => {}));
  let text = '';

  return {
    async next() {
      while (!text.includes('\n\n')) {
        const { done, value } = await reader.read();
        if (done) return null;
        text += value;
      }
      const [whole, event, data] = text.match(/^event: (.*)\ndata: (.*)\n\n/)!;
      text = text.slice(whole.length);
      return { event, data: JSON.parse(data) };
    },
  };
}
