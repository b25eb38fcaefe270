import { accountArea } from './areas/account';
import { coursesArea } from './areas/courses';
import { crewsArea } from './areas/crews';
import { editorArea } from './areas/editor';
import { rentalArea } from './areas/rental';
import { runArea } from './areas/run';
import { watchArea } from './areas/watch';
import type { Area } from './area';

export const areas: Area<unknown>[] = [
  accountArea,
  coursesArea,
  crewsArea,
  editorArea,
  rentalArea,
  runArea,
  watchArea,
];
