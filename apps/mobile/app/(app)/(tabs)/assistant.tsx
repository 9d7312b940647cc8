export { AssistantScreen as default } from '../../../components/screens/AssistantScreen';
