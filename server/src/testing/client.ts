/** An event stream has no end, so it reads as empty. */
export async function readBody(response: Response): Promise<Buffer> {
  if (!response.headers.get('content-type')?.includes('event-stream'))
    return Buffer.from(await response.arrayBuffer());
  await response.body?.cancel();
  return Buffer.alloc(0);
}

/** Calls a server over HTTP. `body` is parsed JSON, text, or a Buffer, by the answer's type. */
export function createClient(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = await readBody(response);
    const text = /^text\/|xml|json/.test(type) ? bytes.toString() : undefined;
    return {
      status: response.status,
      headers: response.headers,
      body: text && type.includes('json') ? JSON.parse(text) : (text ?? bytes),
    };
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    delete: (path: string) => send('DELETE', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    upload(path: string, content: string | Uint8Array, filename = 'upload') {
      const form = new FormData();
      form.set('file', new Blob([content]), filename);
      return send('POST', path, form);
    },
  };
}

export type Client = ReturnType<typeof createClient>;
