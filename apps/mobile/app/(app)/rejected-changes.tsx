export { RejectedChangesScreen as default } from '../../components/screens/RejectedChangesScreen';
