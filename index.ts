// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import { registerApp } from './src/register-app';
import { createNativeServices } from './src/services/native/create-native-services';

registerApp(createNativeServices());
