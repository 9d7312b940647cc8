export { ProjectDetailScreen as default } from '../../../../../components/screens/ProjectDetailScreen';
