export { SignedInNavigator as default } from '../../components/navigation/SignedInNavigator';

export const unstable_settings = { anchor: '(tabs)' };
