import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/icons/glyphMap.json';

/**
 * The subset of Ionicons (© Ionic, MIT License) that the app uses; the whole font would add 400 kB. To use
 * another icon, add its name to `assets/icons/iconNames.json` and run `npm run icons:generate`.
 */
export const Ionicons = createIconSet(glyphMap, 'ionicons', require('../../assets/icons/icons.ttf'));
