export { PhotoViewerScreen as default } from '../../../../components/screens/PhotoViewerScreen';
