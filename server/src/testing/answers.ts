/** How many answers had each status, as in `{200: 5, 409: 195}`. */
export const countStatuses = (answers: { status: number }[]) =>
  Object.fromEntries(
    [...Map.groupBy(answers, answer => answer.status)].map(
      ([status, group]) => [status, group.length],
    ),
  );

export const atOnce = <Result>(
  count: number,
  send: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));

/** A refusal as `[status, code]`. */
export const refusal = ({ status, body }) => [status, body.error?.code];
