import { ROOT_DIRECTORY, runExpo } from '../expo-cli';

// This is Expo's command for writing .expo/types/router.d.ts without starting Metro.
await runExpo(ROOT_DIRECTORY, ['customize', 'tsconfig.json']);
