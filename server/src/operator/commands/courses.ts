import type { Command } from '../command.ts';

interface Reports {
  reports: Record<
    'id' | 'reason' | 'note' | 'courseId' | 'title' | 'authorId' | 'createdAt',
    string
  >[];
  nextCursor: string | null;
}

/** Quoted, so that a line break in a user's text cannot pass for another report. */
const quoted = (text: string) => JSON.stringify(text);

export const coursesCommands: Command[] = [
  {
    name: 'report list',
    args: [],
    options: { cursor: { type: 'string' } },
    summary: 'List the waiting reports of courses, oldest first',
    async run({ api, print, options }) {
      const cursor = encodeURIComponent(String(options.cursor ?? ''));
      const { reports, nextCursor } = await api<Reports>(
        'GET',
        `/admin/reports?limit=100&cursor=${cursor}`,
      );
      if (reports.length === 0) print('No report is waiting.');
      for (const report of reports) {
        print(`Report ${report.id}  ${report.createdAt}`);
        print(`  Course ${report.courseId}  ${quoted(report.title)}`);
        print(`  Author ${report.authorId}`);
        print(`  Reason ${report.reason}  ${quoted(report.note)}`);
      }
      if (nextCursor) print(`For more: report list --cursor ${nextCursor}`);
    },
  },
  {
    name: 'report dismiss',
    args: ['REPORT_ID'],
    summary: 'Drop a report and leave its course as it is',
    async run({ api, print }, id) {
      await api('DELETE', `/admin/reports/${encodeURIComponent(id)}`);
      print('The report is dismissed.');
    },
  },
  {
    name: 'course hide',
    args: ['COURSE_ID'],
    summary:
      'Hide a course from all but its author, reverse its XP and settle its reports',
    async run({ api, print }, id) {
      await api('POST', `/admin/courses/${encodeURIComponent(id)}/hide`);
      print('The course is hidden.');
    },
  },
  {
    name: 'course unhide',
    args: ['COURSE_ID'],
    summary: 'Show a hidden course again',
    async run({ api, print }, id) {
      await api('POST', `/admin/courses/${encodeURIComponent(id)}/unhide`);
      print('The course is no longer hidden.');
    },
  },
];
