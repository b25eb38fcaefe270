export { UpcomingScene as RunScene } from '../upcoming';
