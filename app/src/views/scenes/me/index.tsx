export { UpcomingScene as MeScene } from '../upcoming';
