export { UpcomingScene as CrewsScene } from '../upcoming';
