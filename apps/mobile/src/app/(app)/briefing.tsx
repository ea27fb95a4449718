export { BriefingScreen as default } from '../../features/briefing/briefing-screen';
