import 'react-native';

// Props that react-native-web reads and the native renderers ignore.
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    lang?: string;
    inert?: boolean;
  }
  interface SwitchProps {
    activeThumbColor?: string;
  }
}
