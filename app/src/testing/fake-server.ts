/** Answers the app's calls from a table of `'GET /me': body`. A function may return a `Response`; other routes are offline. */
export function fakeServer(routes) {
  const calls = [];
  globalThis.fetch = jest.fn(async (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const call = {
      route,
      url: request.url,
      headers: request.headers,
      body: await request.json().catch(() => undefined),
      signal: init?.signal,
    };
    calls.push(call);
    if (!(route in routes)) throw new TypeError('Network request failed');
    const answer =
      typeof routes[route] === 'function'
        ? await routes[route](call)
        : routes[route];
    return answer instanceof Response
      ? answer
      : new Response(JSON.stringify(answer));
  });
  return calls;
}

export const refusal = (status, code, message = code) =>
  new Response(JSON.stringify({ error: { code, message } }), { status });
