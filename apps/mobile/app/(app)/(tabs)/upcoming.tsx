export { UpcomingScreen as default } from '../../../components/screens/UpcomingScreen';
