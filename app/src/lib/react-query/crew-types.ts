import type { Reply } from './api';

export type Crew = Reply<'get', '/crews/{crewId}'>;
export type Member = Reply<'post', '/crews/{crewId}/join'>;
export type Post = Reply<'get', '/posts/{id}'>;
export type Standing = Reply<'get', '/crews/{crewId}/ranking'>['rows'][number];
export type FlashRun = Reply<
  'get',
  '/crews/{crewId}/flash-runs'
>['flashRuns'][number];
