export { UpcomingScene as BodyScene } from '../upcoming';
