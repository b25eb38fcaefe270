export { UpcomingScene as CoursesScene } from '../upcoming';
