import { expect, test } from 'vitest';
import { addCourse } from '../../lib/courses/testing/courses.ts';
import { ADMIN_TOKEN, useTestServer } from '../../testing/index.ts';
import { createAdminApi } from '../admin-api.ts';
import { coursesCommands } from './courses.ts';

const server = useTestServer();

async function run(name, ...args) {
  const lines = [];
  const context = {
    api: createAdminApi(server.url, ADMIN_TOKEN),
    options: {},
    print: line => lines.push(line),
  };
  await coursesCommands
    .find(command => command.name === name)
    .run(context, ...args);
  return lines.join('\n');
}

test('the operator lists and dismisses reports, and hides and shows a course', async () => {
  const { id } = await addCourse(await server.signUp());
  const bo = await server.signUp();
  const { body: report } = await bo.post(`/courses/${id}/reports`, {
    reason: 'unsafe',
    note: 'No\nlights',
  });
  expect(await run('report list')).toContain('Reason unsafe  "No\\nlights"');
  await run('report dismiss', report.id);
  expect(await run('report list')).toBe('No report is waiting.');

  await run('course hide', id);
  expect((await bo.get(`/courses/${id}`)).status).toBe(404);
  await run('course unhide', id);
  expect((await bo.get(`/courses/${id}`)).status).toBe(200);
});
